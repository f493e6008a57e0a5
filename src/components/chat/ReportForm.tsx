import { useReportForm } from '@molaro/client/chat/useReportForm';
import { palette } from '@molaro/client/palette';
import { reportReasons } from '@molaro/core/api/chat';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { FailureNotice } from '../common/FailureNotice';
import { useToast } from '../common/Toast';
import { Touchable } from '../common/Touchable';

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
