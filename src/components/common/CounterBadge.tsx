import { palette } from '@molaro/client/palette';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { cairo, fonts, TIGHT_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';

const LARGEST_SHOWN = 99;

interface Props {
  count: number;
  colour?: 'danger' | 'action';
  style?: StyleProp<ViewStyle>;
}

/** Screen readers skip it: put the count into the label of what it sits on. */
export function CounterBadge({ count, colour = 'danger', style }: Props) {
  if (count === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: palette[colour] }, style]}
    >
      <AppText
        variant="caption"
        colour="onAction"
        centred
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={styles.count}
      >
        {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    paddingHorizontal: spacing.tiny,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
  count: cairo(fonts.bold, 11, 18),
});
