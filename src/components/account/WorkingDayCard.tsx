import type { WorkingDay } from '@molaro/client/account/useWorkingWeek';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/measures';
import { AppSwitch } from '../common/AppSwitch';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { CopyDaySheet } from './CopyDaySheet';
import { RangeRow } from './RangeRow';

export function WorkingDayCard({ day }: { day: WorkingDay }) {
  const { t } = useTranslation();
  const [isCopying, setIsCopying] = useState(false);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="strong" colour="heading" style={styles.name}>
          {day.name}
        </AppText>
        {!day.isOpen && (
          <AppText variant="small" colour="secondary">
            {t('account.hours.closed')}
          </AppText>
        )}
        <AppSwitch label={day.name} value={day.isOpen} onChange={day.setOpen} />
      </View>
      {day.ranges.map((range, index) => (
        <RangeRow key={index} day={day.name} range={range} />
      ))}
      {day.isOpen && (
        <ButtonRow>
          {day.canAddRange && (
            <Button
              variant="plain"
              compact
              icon={Plus}
              label={t('account.hours.add')}
              accessibilityLabel={t('account.hours.addTo', { day: day.name })}
              onPress={day.addRange}
            />
          )}
          <Button
            variant="plain"
            compact
            icon={Copy}
            label={t('account.hours.copy')}
            accessibilityLabel={t('account.hours.copyFrom', { day: day.name })}
            onPress={() => setIsCopying(true)}
          />
        </ButtonRow>
      )}
      {isCopying && (
        <CopyDaySheet day={day} onClose={() => setIsCopying(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, paddingVertical: spacing.tiny },
  heading: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
  },
  name: { flex: 1 },
});
