import { palette } from '@molaro/client/palette';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../styles/measures';
import { surfaces } from '../../styles/surfaces';
import { cairo, fonts } from '../../styles/typography';
import { AppText } from './AppText';

const CLEAR = 'transparent';

const looks = {
  filled: { fill: palette.action, border: CLEAR, text: 'onAction' },
  outlined: { fill: palette.card, border: palette.action, text: 'action' },
  plain: { fill: CLEAR, border: CLEAR, text: 'action' },
  danger: { fill: palette.danger, border: CLEAR, text: 'onAction' },
  dangerOutlined: {
    fill: palette.card,
    border: palette.danger,
    text: 'danger',
  },
  disabled: { fill: palette.divider, border: CLEAR, text: 'secondary' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof looks, 'disabled'>;
  icon?: LucideIcon;
  /** For the actions of a card. */
  compact?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses, so that nothing is submitted twice. */
  busy?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon: Icon,
  compact,
  disabled,
  busy,
  accessibilityLabel,
}: Props) {
  const look = looks[disabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        { backgroundColor: look.fill, borderColor: look.border },
        pressed && surfaces.pressed,
      ]}
    >
      {busy && <ActivityIndicator color={palette[look.text]} />}
      {Icon && !busy && <Icon size={18} color={palette[look.text]} />}
      <AppText
        variant="strong"
        colour={look.text}
        centred
        style={[styles.label, compact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touch },
  label: { flexShrink: 1 },
  compactLabel: cairo(fonts.semibold, 14, 24),
});
