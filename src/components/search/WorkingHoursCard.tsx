import { WEEKDAYS } from '@molaro/client/account/weekEdits';
import { useFormats } from '@molaro/client/formats/useFormats';
import type { WorkingRange } from '@molaro/core/api/workingHours';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionTitle } from '../common/SectionTitle';

export function WorkingHoursCard({ hours }: { hours: WorkingRange[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card>
      <SectionTitle>{t('account.hours.title')}</SectionTitle>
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
              {ranges || t('account.hours.closed')}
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
