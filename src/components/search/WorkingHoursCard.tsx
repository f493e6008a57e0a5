import { useFormats } from '@molaro/client/formats/useFormats';
import type { WorkingRange } from '@molaro/core/api/workingHours';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionTitle } from '../common/SectionTitle';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function WorkingHoursCard({ hours }: { hours: WorkingRange[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card>
      <SectionTitle>{t('booking.workingHours')}</SectionTitle>
      {WEEKDAYS.map(weekday => {
        const ranges = hours
          .filter(range => range.weekday === weekday)
          .map(({ start, end }) => `${start} – ${end}`)
          .join('\n');
        return (
          <View key={weekday} accessible style={styles.row}>
            <AppText variant="small" colour="secondary">
              {formats.weekdayName(weekday)}
            </AppText>
            <AppText variant="label" colour={ranges ? 'heading' : 'secondary'}>
              {ranges || t('booking.closed')}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
