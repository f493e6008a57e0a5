import { palette } from '@molaro/client/palette';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../../styles/measures';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  selected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillChip({
  label,
  onPress,
  selected,
  disabled,
  accessibilityLabel,
  style,
}: Props) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        selected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
    >
      <AppText
        variant="smallStrong"
        colour={selected ? 'onAction' : 'action'}
        centred
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.action,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: palette.action },
  disabled: { opacity: 0.4 },
});
