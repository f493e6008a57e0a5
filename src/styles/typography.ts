import { palette } from '@molaro/client/palette';
import { Platform, type TextStyle } from 'react-native';

export const fonts = {
  regular: 'Cairo-Regular',
  medium: 'Cairo-Medium',
  semibold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
} as const;

const NATURAL_LINE_HEIGHT = 1.874;

/**
 * Our lines are lower than Cairo's own. Android takes the difference from both edges, but iOS
 * takes it all from the top, so there the text is moved back down to the middle of its line.
 */
export function cairo(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
) {
  const translateY = (fontSize * NATURAL_LINE_HEIGHT - lineHeight) / 2;
  return {
    fontFamily,
    fontSize,
    lineHeight,
    ...Platform.select({ ios: { transform: [{ translateY }] } }),
  };
}

// Under one and a half times its size, a line of Cairo clips the marks of Ă and Î.
export const typography = {
  display: cairo(fonts.bold, 32, 48),
  title: cairo(fonts.semibold, 24, 36),
  heading: cairo(fonts.semibold, 20, 30),
  subheading: cairo(fonts.semibold, 18, 28),
  lead: cairo(fonts.regular, 18, 28),
  strong: cairo(fonts.semibold, 16, 24),
  body: cairo(fonts.regular, 16, 24),
  smallStrong: cairo(fonts.bold, 14, 22),
  label: cairo(fonts.medium, 14, 22),
  small: cairo(fonts.regular, 14, 22),
  caption: cairo(fonts.regular, 12, 18),
};

/** Without a line height, which pushes an input's text off centre on iOS. */
export const inputText = {
  fontFamily: fonts.regular,
  fontSize: 16,
  color: palette.heading,
  paddingVertical: 0,
} satisfies TextStyle;

/** How far large type may grow where the room is fixed, as in a header or a badge. */
export const TIGHT_FONT_SCALE = 1.3;
