import { palette } from '@molaro/client/palette';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

export function Hatching() {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id="hatching"
          width={16}
          height={16}
          patternUnits="userSpaceOnUse"
        >
          <Path d="M0 0h8l8 8v8zM0 8l8 8H0z" fill={palette.blockedHatch} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#hatching)" />
    </Svg>
  );
}
