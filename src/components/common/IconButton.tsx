import { palette } from '@molaro/client/palette';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../styles/measures';
import { surfaces } from '../../styles/surfaces';

interface Props {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  colour?: keyof typeof palette;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  colour = 'action',
  disabled,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && surfaces.pressed]}
    >
      <Icon size={24} color={palette[disabled ? 'blockedStripe' : colour]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
