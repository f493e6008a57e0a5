import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { surfaces } from '../../styles/surfaces';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Makes any content a button. Keep other buttons outside it, where a screen reader finds them. */
export function Touchable({ style, ...pressableProps }: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && surfaces.pressed]}
      {...pressableProps}
    />
  );
}
