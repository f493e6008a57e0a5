import type { AppointmentStatus } from '@molaro/core/vocabulary';

export const palette = {
  action: '#1A787A',
  actionPressed: '#145F61',
  /** The band's two ends are decoration only: text on them fails contrast. */
  bandStart: '#23A2A4',
  bandEnd: '#54B196',
  page: '#E4F1EF',
  iconTile: '#E6F3F3',
  inset: '#F7F7F7',
  card: '#FFFFFF',
  border: '#E0E0E0',
  divider: '#F0F0F0',
  heading: '#222222',
  body: '#333333',
  secondary: '#666666',
  placeholder: '#767676',
  idleTab: '#636E72',
  onAction: '#FFFFFF',
  danger: '#DC3545',
  /** For red text on mint or pink, where `danger` falls short of 4.5:1. */
  dangerText: '#B92534',
  dangerTile: '#FDECEE',
  warningTile: '#FEF6E2',
  blockedStripe: '#C8C8C8',
  blockedHatch: '#ECECEC',
  offlineBanner: '#333333',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.06)',
} as const;

export const statusColours: Record<
  AppointmentStatus,
  { fill: string; stripe: string }
> = {
  requested: { fill: '#FEF6E2', stripe: '#FFDE7A' },
  confirmed: { fill: '#EDFBFE', stripe: '#50C8E1' },
  completed: { fill: '#D2F9CD', stripe: '#2AB318' },
  no_show: { fill: '#ECECEC', stripe: '#838A98' },
  declined: { fill: '#FDECEE', stripe: '#DC3545' },
  cancelled: { fill: '#FDECEE', stripe: '#DC3545' },
};
