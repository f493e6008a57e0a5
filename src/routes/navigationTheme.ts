import { palette } from '@molaro/client/palette';
import type { Theme } from '@react-navigation/native';
import { fonts } from '../styles/typography';

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    primary: palette.action,
    background: palette.page,
    card: palette.card,
    text: palette.heading,
    border: palette.border,
    notification: palette.danger,
  },
  // Each weight is a family of its own. Android falls back to its system font if asked for more.
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
    bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
  },
};
