import { palette } from '@molaro/client/palette';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../styles/measures';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  checked: boolean;
  onPress(): void;
}

export function RadioRow({ label, checked, onPress }: Props) {
  const Icon = checked ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.row, checked && styles.checked]}
    >
      <Icon size={22} color={checked ? palette.action : palette.placeholder} />
      <AppText colour="heading" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
    borderRadius: radii.control,
    backgroundColor: palette.inset,
  },
  checked: { backgroundColor: palette.iconTile },
  label: { flex: 1 },
});
