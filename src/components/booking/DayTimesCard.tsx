import { byPartOfDay } from '@molaro/client/booking/freeTimes';
import { palette } from '@molaro/client/palette';
import type { Slot } from '@molaro/core/api/dentists';
import { clinicTimeOf, DEFAULT_TIMEZONE } from '@molaro/core/clinicTime';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionTitle } from '../common/SectionTitle';
import { SlotGrid } from './SlotGrid';

interface Props {
  slots: Slot[];
  timezone: string;
  onChoose(startAt: string): void;
}

export function DayTimesCard({ slots, timezone, onChoose }: Props) {
  const { t } = useTranslation();
  const city =
    timezone === DEFAULT_TIMEZONE
      ? t('booking.bucharest')
      : timezone.replace(/.*\//, '').replaceAll('_', ' ');
  return (
    <Card>
      {byPartOfDay(slots, timezone).map(part => (
        <View key={part.name} style={styles.part}>
          <SectionTitle>{t(`booking.${part.name}`)}</SectionTitle>
          <SlotGrid
            slots={part.slots}
            timezone={timezone}
            labelOf={clinicTimeOf}
            onChoose={onChoose}
          />
        </View>
      ))}
      <View style={styles.zone}>
        <Clock size={14} color={palette.secondary} />
        <AppText variant="caption" colour="secondary">
          {t('booking.clinicTime', { city })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { gap: spacing.small },
  zone: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
