import { ActionIcon, Menu } from '@mantine/core';
import { useCounterpartName } from '@molaro/client/chat/conversationWords';
import type { Conversation } from '@molaro/core/api/chat';
import { Ban, EllipsisVertical, Flag, UserRound } from 'lucide-react';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { paths } from '../routes/paths';
import { BlockDialog } from './BlockDialog';
import { ReportDialog } from './ReportDialog';

export function OptionsMenu({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const name = useCounterpartName(conversation);
  const button = useRef<HTMLButtonElement>(null);
  const [dialog, setDialog] = useState<'block' | 'report' | null>(null);
  const { id, patientId, counterpart, blockedByMe } = conversation;

  function closeDialog() {
    setDialog(null);
    // The menu item that opened the dialog is gone, so the focus can't return to it.
    button.current?.focus();
  }

  return (
    <>
      <Menu
        position="bottom-end"
        shadow="sm"
        width={220}
        withinPortal={false}
        withInitialFocusPlaceholder={false}
        styles={{ item: { minHeight: 44 } }}
      >
        <Menu.Target>
          <ActionIcon ref={button} aria-label={t('chat.options')}>
            <EllipsisVertical />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            component={Link}
            to={paths.patient(patientId)}
            leftSection={<UserRound size={18} />}
          >
            {t('chat.viewPatient')}
          </Menu.Item>
          {!counterpart.deleted && !blockedByMe && (
            <Menu.Item
              c="red"
              leftSection={<Ban size={18} />}
              onClick={() => setDialog('block')}
            >
              {t('chat.block')}
            </Menu.Item>
          )}
          <Menu.Item
            c="red"
            leftSection={<Flag size={18} />}
            onClick={() => setDialog('report')}
          >
            {t('chat.report')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {dialog === 'block' && (
        <BlockDialog conversationId={id} name={name} onClose={closeDialog} />
      )}
      {dialog === 'report' && (
        <ReportDialog conversationId={id} name={name} onClose={closeDialog} />
      )}
    </>
  );
}
