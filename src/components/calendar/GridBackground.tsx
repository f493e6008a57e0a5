import { timeAt } from '@molaro/client/calendar/grid';
import type { TimeDraft } from '@molaro/client/calendar/visitTime';
import { useFormats } from '@molaro/client/formats/useFormats';
import { palette } from '@molaro/client/palette';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { cellsOn, type Grid } from './gridLayout';

interface Props {
  grid: Grid;
  onEmptyTime(draft: TimeDraft): void;
}

/** The empty times behind the entries, shaded outside working hours. */
export function GridBackground({ grid, onEmptyTime }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOffline = useIsOffline();
  return grid.dates.map(date => {
    const day = formats.day(date, grid.schedule.timezone);
    return (
      <View key={date} style={styles.day}>
        {cellsOn(date, grid).map(({ start, end, isClosed }) => (
          <Pressable
            key={start}
            role="button"
            aria-label={t('calendar.bookAt', { day, time: timeAt(start) })}
            disabled={isOffline}
            onPress={() => onEmptyTime({ date, time: timeAt(start) })}
            style={({ pressed }) => [
              { height: (end - start) * grid.minuteHeight },
              isClosed && styles.closed,
              pressed && styles.pressed,
            ]}
          />
        ))}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  day: { flex: 1, borderLeftWidth: 1, borderLeftColor: palette.divider },
  closed: { backgroundColor: palette.inset },
  pressed: { backgroundColor: palette.iconTile },
});
