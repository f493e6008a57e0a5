import type { Entry } from '@molaro/client/calendar/entries';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles/measures';
import {
  cairo,
  fonts,
  TIGHT_FONT_SCALE,
  typography,
} from '../../styles/typography';
import { AppText } from '../common/AppText';
import { StatusIcon } from './StatusLegend';

const NARROW_LINE_HEIGHT = 15;

interface Props {
  entry: Entry;
  height: number;
}

const tight = {
  variant: 'caption',
  maxFontSizeMultiplier: TIGHT_FONT_SCALE,
} as const;

/** As many whole lines as fit. With room for one, the name leads it. */
export function TileText({ entry, height }: Props) {
  const { title, detail, note } = useCalendarWords().entry(entry);
  const fontScale = Math.min(useWindowDimensions().fontScale, TIGHT_FONT_SCALE);
  const lines = Math.floor(
    (height - spacing.tiny) / (typography.caption.lineHeight * fontScale),
  );
  const rest = [detail, note].filter(Boolean).join(lines > 2 ? '\n' : ' · ');
  return (
    <View style={[styles.text, lines < 2 && styles.oneLine]}>
      <AppText
        {...tight}
        colour="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText
        {...tight}
        numberOfLines={Math.max(1, lines - 1)}
        style={styles.rest}
      >
        {rest}
      </AppText>
    </View>
  );
}

/** For a week's columns, where the status is an icon that the legend explains. */
export function NarrowTileText({ entry, height }: Props) {
  const { title } = useCalendarWords().entry(entry);
  const lines = Math.max(1, Math.floor(height / NARROW_LINE_HEIGHT) - 1);
  return (
    <View style={styles.narrowText}>
      {title
        .split(' ')
        .slice(0, lines)
        .map((word, index) => (
          <AppText
            key={index}
            colour="heading"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.word}
          >
            {word}
          </AppText>
        ))}
      {entry.kind === 'appointment' && <StatusIcon status={entry.status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingHorizontal: spacing.small, paddingTop: 3 },
  oneLine: { flexDirection: 'row', gap: spacing.small, paddingTop: 1 },
  title: { ...cairo(fonts.semibold, 13, 20), maxWidth: '100%' },
  rest: { flexShrink: 1 },
  narrowText: { flex: 1, paddingLeft: 2 },
  word: cairo(fonts.semibold, 10, NARROW_LINE_HEIGHT),
});
