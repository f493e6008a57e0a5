import { palette } from '@molaro/client/palette';
import Svg, { Path, Rect } from 'react-native-svg';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={palette.action} />
      <Path
        d="M32 17c-5-4-17-4-17 9 0 7 4 10 5 18 1 8 7 9 8 1 .5-4 2-6 4-6s3.5 2 4 6c1 8 7 7 8-1 1-8 5-11 5-18 0-13-12-13-17-9z"
        fill={palette.onAction}
      />
      <Path
        d="M26 27l5 5 8-9"
        fill="none"
        stroke={palette.action}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
