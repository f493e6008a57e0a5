import { Radio, Stack } from '@mantine/core';
import { useReportForm } from '@molaro/client/chat/useReportForm';
import { reportReasons } from '@molaro/core/api/chat';
import { Flag } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { useToasts } from '../common/useToasts';

interface Props {
  conversationId: string;
  name: string;
  onClose(): void;
}

export function ReportDialog({ conversationId, name, onClose }: Props) {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const report = useReportForm(conversationId, () => {
    showSuccess(t('chat.reported'));
    onClose();
  });

  return (
    <ConfirmDialog
      opened
      isDestructive
      icon={Flag}
      title={t('chat.reportTitle', { name })}
      message={t('chat.reportMessage')}
      confirmLabel={t('chat.sendReport')}
      isDisabled={!report.canSend}
      isPending={report.isPending}
      error={report.error}
      onConfirm={report.send}
      onClose={onClose}
    >
      <Radio.Group
        label={t('chat.reportReason')}
        value={report.reason}
        onChange={report.choose}
      >
        <Stack gap={20} mt="xs">
          {reportReasons.map(reason => (
            <Radio
              key={reason}
              value={reason}
              label={t(`chat.reportReasons.${reason}`)}
            />
          ))}
        </Stack>
      </Radio.Group>
    </ConfirmDialog>
  );
}
