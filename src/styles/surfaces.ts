import { palette } from '@molaro/client/palette';
import { StyleSheet } from 'react-native';
import { radii, spacing } from './measures';

export const shadows = {
  soft: `0 2px 6px ${palette.shadow}`,
  raised: `0 4px 12px ${palette.shadow}, 0 2px 4px ${palette.shadow}`,
} as const;

export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderRadius: radii.card,
    boxShadow: shadows.soft,
  },
  /** The content of a page of cards, scrolling or not. */
  page: { flexGrow: 1, padding: spacing.gutter, gap: spacing.medium },
  pressed: { opacity: 0.6 },
});
