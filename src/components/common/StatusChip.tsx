import { statusColours } from '@molaro/client/palette';
import type { AppointmentStatus } from '@molaro/core/vocabulary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

export function StatusChip({ status }: { status: AppointmentStatus }) {
  const { t } = useTranslation();
  const { fill, stripe } = statusColours[status];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <View style={[styles.stripe, { backgroundColor: stripe }]} />
      <AppText variant="label" colour="heading" style={styles.label}>
        {t(`status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', borderRadius: 6, overflow: 'hidden' },
  stripe: { width: 4 },
  label: { paddingHorizontal: 10, paddingVertical: 4 },
});
