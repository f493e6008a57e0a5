import type { CSSVariablesResolver } from '@mantine/core';
import { palette } from '@molaro/client/palette';

/** Style sheets read the palette as `var(--palette-iconTile)`. */
export const cssVariablesResolver: CSSVariablesResolver = () => ({
  variables: Object.fromEntries(
    Object.entries(palette).map(([name, colour]) => [
      `--palette-${name}`,
      colour,
    ]),
  ),
  light: {
    '--mantine-color-text': palette.body,
    '--mantine-color-dimmed': palette.secondary,
    '--mantine-color-placeholder': palette.placeholder,
    '--mantine-color-error': palette.dangerText,
    '--mantine-color-red-text': palette.dangerText,
    '--mantine-color-red-outline': palette.dangerText,
    '--mantine-color-disabled-color': palette.placeholder,
  },
  dark: {},
});
