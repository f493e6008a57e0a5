import { useReportForm } from '@molaro/client/chat/useReportForm';
import { reportReasons } from '@molaro/core/api/chat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { FailureNotice } from '../common/FailureNotice';
import { RadioRow } from '../common/RadioRow';
import { useToast } from '../common/Toast';

interface Props {
  conversationId: string;
  onClose(): void;
}

export function ReportForm({ conversationId, onClose }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const report = useReportForm(conversationId, () => {
    toast(t('chat.reported'));
    onClose();
  });

  return (
    <>
      <AppText variant="small" colour="secondary">
        {t('chat.reportMessage')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('chat.reportReason')}
        style={styles.reasons}
      >
        {reportReasons.map(reason => (
          <RadioRow
            key={reason}
            label={t(`chat.reportReasons.${reason}`)}
            checked={reason === report.reason}
            onPress={() => report.choose(reason)}
          />
        ))}
      </View>
      <FailureNotice error={report.error} />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={onClose}
        />
        <Button
          variant="danger"
          label={t('chat.sendReport')}
          onPress={report.send}
          busy={report.isPending}
          disabled={!report.canSend}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.tiny },
});
