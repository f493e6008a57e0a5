export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  gutter: 16,
  large: 24,
} as const;

export const radii = {
  small: 8,
  control: 10,
  card: 12,
  dialog: 16,
  sheet: 20,
  pill: 22,
  round: 999,
} as const;

export const sizes = {
  /** Nothing to tap is smaller. */
  touch: 44,
  control: 50,
  header: 56,
  tabBar: 60,
} as const;
