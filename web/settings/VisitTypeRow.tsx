import { ActionIcon, Box, Divider, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useFormats } from '@molaro/client/formats/useFormats';
import { useRemoveVisitType } from '@molaro/client/queries/visitTypes';
import { useIsOffline } from '@molaro/client/state/clientState';
import type { VisitType } from '@molaro/core/api/visitTypes';
import { Pencil, Trash } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { VisitTypeDialog } from './VisitTypeDialog';

export function VisitTypeRow({ visitType }: { visitType: VisitType }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOffline = useIsOffline();
  const removal = useRemoveVisitType();
  const [isEditing, editor] = useDisclosure();
  const [isAsking, question] = useDisclosure();
  const { id, name, minutes, price } = visitType;

  return (
    <>
      <Divider />
      <Group gap={0} py="xs" wrap="nowrap">
        <Box flex={1} miw={0}>
          <Text fw={600} c="bright">
            {name}
          </Text>
          <Text size="sm" c="dimmed">
            {formats.duration(minutes)}
          </Text>
        </Box>
        {price !== null && (
          <Text fw={600} c="teal" mx="md">
            {formats.price(price)}
          </Text>
        )}
        <ActionIcon
          title={t('account.list.edit', { name })}
          onClick={editor.open}
        >
          <Pencil size={18} />
        </ActionIcon>
        <ActionIcon
          color="red"
          title={t('account.list.remove', { name })}
          onClick={question.open}
        >
          <Trash size={18} />
        </ActionIcon>
      </Group>
      {isEditing && (
        <VisitTypeDialog visitType={visitType} onClose={editor.close} />
      )}
      <ConfirmDialog
        opened={isAsking}
        icon={Trash}
        title={t('account.list.removeTitle', { name })}
        message={t('account.hours.keepsAppointments')}
        confirmLabel={t('common.remove')}
        isDestructive
        isDisabled={isOffline}
        isPending={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate(id)}
        onClose={question.close}
      />
    </>
  );
}
