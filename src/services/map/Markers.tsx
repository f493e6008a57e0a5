import { palette } from '@molaro/client/palette';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

interface PinMarkerProps {
  label: string;
  selected: boolean;
  onPress?(): void;
}

/** The pin's tip is the middle of its bottom edge. */
export function PinMarker({ label, selected, onPress }: PinMarkerProps) {
  const size = selected ? 48 : 36;
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.pin}
    >
      {({ pressed }) => (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d="M12 23C7 18 4 14 4 9.5a8 8 0 0 1 16 0C20 14 17 18 12 23z"
            fill={selected || pressed ? palette.actionPressed : palette.action}
            stroke={palette.onAction}
          />
          <Circle cx={12} cy={9.5} r={3} fill={palette.onAction} />
        </Svg>
      )}
    </Pressable>
  );
}

export function UserMarker() {
  return <View style={styles.user} />;
}

const styles = StyleSheet.create({
  pin: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  user: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: palette.card,
    backgroundColor: palette.heading,
  },
});
