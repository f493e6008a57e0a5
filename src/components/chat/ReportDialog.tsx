import { useReportForm } from '@molaro/client/chat/useReportForm';
import { palette } from '@molaro/client/palette';
import { reportReasons } from '@molaro/core/api/chat';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Dialog } from '../common/Dialog';
import { FailureNotice } from '../common/FailureNotice';
import { useToast } from '../common/Toast';
import { Touchable } from '../common/Touchable';

interface Props {
  conversationId: string;
  name: string;
  onDone(): void;
  onCancel(): void;
}

export function ReportDialog({
  conversationId,
  name,
  onDone,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const report = useReportForm(conversationId, () => {
    toast(t('chat.reported'));
    onDone();
  });

  return (
    <Dialog
      visible
      danger
      icon={Flag}
      title={t('chat.reportTitle', { name })}
      message={t('chat.reportMessage')}
      confirmLabel={t('chat.sendReport')}
      onConfirm={report.send}
      onClose={onCancel}
      busy={report.isPending}
      disabled={!report.canSend}
    >
      <View role="radiogroup" aria-label={t('chat.reportReason')}>
        {reportReasons.map(reason => {
          const isChosen = reason === report.reason;
          const Icon = isChosen ? CircleCheck : Circle;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isChosen}
              onPress={() => report.choose(reason)}
              style={[styles.reason, isChosen && styles.chosen]}
            >
              <Icon
                size={20}
                color={isChosen ? palette.action : palette.placeholder}
              />
              <AppText variant="label" colour="heading" style={styles.label}>
                {t(`chat.reportReasons.${reason}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FailureNotice error={report.error} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  reason: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.small,
    borderRadius: radii.small,
  },
  chosen: { backgroundColor: palette.iconTile },
  label: { flex: 1 },
});
