import { palette } from '@molaro/client/palette';
import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Cairo-Regular',
  medium: 'Cairo-Medium',
  semibold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
} as const;

// Under one and a half times its size, a line of Cairo clips the marks of Ă and Î.
export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 48 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 36 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 30 },
  subheading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 28 },
  lead: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 28 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

/** Without a line height, which pushes an input's text off centre on iOS. */
export const inputText = {
  fontFamily: fonts.regular,
  fontSize: 16,
  color: palette.heading,
  paddingVertical: 0,
} satisfies TextStyle;

/** How far large type may grow where the room is fixed, as in a header or a badge. */
export const TIGHT_FONT_SCALE = 1.3;
