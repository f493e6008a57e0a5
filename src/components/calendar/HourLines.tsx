import { timeAt } from '@molaro/client/calendar/grid';
import { palette } from '@molaro/client/palette';
import { StyleSheet, View } from 'react-native';
import { TIGHT_FONT_SCALE } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { topOf, type Grid } from './gridLayout';

/** The room for the hours, left of the days. */
export const AXIS_WIDTH = 44;

export function HourLines({ grid }: { grid: Grid }) {
  const { start, end } = grid.hours;
  const hours = Array.from(
    { length: (end - start) / 60 },
    (_, index) => start + index * 60,
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.lines]}>
      {hours.map(minute => (
        <View key={minute} style={[styles.line, { top: topOf(minute, grid) }]}>
          <AppText
            variant="caption"
            colour="secondary"
            centred
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            style={styles.hour}
          >
            {timeAt(minute)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { pointerEvents: 'none' },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginTop: -1,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  hour: { width: AXIS_WIDTH },
});
