import { useLanguage } from '@molaro/client/account/language';
import type { EditableRange } from '@molaro/client/account/useWorkingWeek';
import { palette } from '@molaro/client/palette';
import { clinicTimeOf, instantOf } from '@molaro/core/clinicTime';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../services/DeviceProvider';
import { radii, sizes, spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

// Working hours have no date, but the picker takes an instant. In UTC no day skips an hour.
const ANY_DATE = '2001-01-01';
const ZONE = 'UTC';

export function RangeRow({
  day,
  range,
}: {
  day: string;
  range: EditableRange;
}) {
  const { t } = useTranslation();
  const { start, end, error } = range;
  return (
    <View>
      <View style={styles.row}>
        <TimeButton
          label={t('account.hours.from', { day })}
          time={start}
          invalid={Boolean(error)}
          onChange={time => range.change({ start: time })}
        />
        <AppText aria-hidden colour="secondary">
          –
        </AppText>
        <TimeButton
          label={t('account.hours.until', { day })}
          time={end}
          invalid={Boolean(error)}
          onChange={time =>
            range.change({ end: time === '00:00' ? '24:00' : time })
          }
        />
        <IconButton
          icon={X}
          colour="secondary"
          label={t('account.hours.remove', { day, start, end })}
          onPress={range.remove}
        />
      </View>
      {Boolean(error) && (
        <AppText role="alert" variant="caption" colour="dangerText">
          {error}
        </AppText>
      )}
    </View>
  );
}

interface TimeButtonProps {
  label: string;
  time: string;
  invalid: boolean;
  onChange(time: string): void;
}

function TimeButton({ label, time, invalid, onChange }: TimeButtonProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const language = useLanguage();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`${label} ${time}`}
        onPress={() => setIsPicking(true)}
        style={[styles.time, invalid && styles.invalid]}
      >
        <AppText colour="heading" centred>
          {time}
        </AppText>
      </Touchable>
      {isPicking && (
        <DateTimePicker
          mode="time"
          value={new Date(instantOf(ANY_DATE, time, ZONE))}
          timeZoneName={ZONE}
          minuteInterval={5}
          language={language}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setIsPicking(false)}
          onConfirm={picked => {
            setIsPicking(false);
            onChange(clinicTimeOf(picked, ZONE));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  cell: { flex: 1 },
  time: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.control,
  },
  invalid: { borderColor: palette.danger },
});
