import { createTheme, type MantineColorsTuple } from '@mantine/core';
import { palette } from '@molaro/client/palette';
import classes from './controls.module.css';

/** Mantine takes tints from shades 0 to 2, fills from 6, and pressed fills and text from 7 to 9. */
function shades(tint: string, fill: string, dark: string): MantineColorsTuple {
  return [tint, tint, tint, fill, fill, fill, fill, dark, dark, dark];
}

const greys: MantineColorsTuple = [
  palette.inset,
  palette.inset,
  palette.divider,
  palette.border,
  palette.border,
  palette.placeholder,
  palette.secondary,
  palette.body,
  palette.body,
  palette.heading,
];

const mediumSize = { defaultProps: { size: 'md' } };

export const theme = createTheme({
  colors: {
    teal: shades(palette.iconTile, palette.action, palette.actionPressed),
    red: shades(palette.dangerTile, palette.danger, palette.dangerText),
    gray: greys,
  },
  primaryColor: 'teal',
  white: palette.card,
  black: palette.heading,
  fontFamily: 'Cairo, system-ui, sans-serif',
  headings: {
    fontFamily: 'Cairo, system-ui, sans-serif',
    fontWeight: '600',
    sizes: {
      h1: { fontSize: '1.5rem', lineHeight: '1.5' },
      h2: { fontSize: '1.125rem', lineHeight: '1.5' },
      h3: { fontSize: '1rem', lineHeight: '1.5' },
    },
  },
  spacing: {
    xs: '0.5rem',
    sm: '0.75rem',
    md: '1rem',
    lg: '1.5rem',
    xl: '2rem',
  },
  radius: { xs: '6px', sm: '8px', md: '10px', lg: '12px', xl: '24px' },
  defaultRadius: 'md',
  shadows: { sm: `0 2px 6px ${palette.shadow}` },
  cursorType: 'pointer',
  respectReducedMotion: true,
  // Plain objects, since `Button.extend` would put every component named here on the first page.
  components: {
    ActionIcon: { defaultProps: { size: 44, variant: 'subtle' } },
    Button: {
      ...mediumSize,
      classNames: { root: classes.button, label: classes.buttonLabel },
    },
    Card: { defaultProps: { radius: 'lg', shadow: 'sm', padding: 'md' } },
    Checkbox: { ...mediumSize, classNames: { input: classes.choice } },
    Divider: { defaultProps: { color: palette.divider } },
    Input: { ...mediumSize, classNames: { wrapper: classes.input } },
    InputWrapper: {
      ...mediumSize,
      classNames: { label: classes.inputLabel },
    },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 16,
        padding: 'lg',
        overlayProps: { color: palette.scrim, backgroundOpacity: 0.5 },
      },
      classNames: { title: classes.dialogTitle },
    },
    NativeSelect: mediumSize,
    Notification: { defaultProps: { withBorder: true } },
    PasswordInput: mediumSize,
    Radio: { ...mediumSize, classNames: { radio: classes.choice } },
    SegmentedControl: {
      defaultProps: { color: 'teal', radius: 'xl', withItemsBorders: false },
      classNames: { root: classes.segments, label: classes.segmentLabel },
    },
    Switch: mediumSize,
    Table: { defaultProps: { borderColor: palette.divider } },
    Textarea: mediumSize,
    TextInput: mediumSize,
  },
});
