import { palette } from '@molaro/client/palette';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const subjects = {
  calendar: (
    <>
      <Rect x={46} y={36} width={68} height={62} rx={9} fill={palette.card} />
      <Path
        d="M46 54v-9a9 9 0 0 1 9-9h50a9 9 0 0 1 9 9v9z"
        fill={palette.bandEnd}
      />
      <Path d="M63 29v13M97 29v13M68 76l9 9 16-18" />
    </>
  ),
  search: (
    <>
      <Path d="M98 82l17 17" strokeWidth={8} />
      <Circle cx={75} cy={59} r={31} fill={palette.card} />
      <Path
        d="M75 45c-5-4-15-3-15 8 0 6 3 9 4 16 1 7 6 8 7 1 1-4 2-5 4-5s3 1 4 5c1 7 6 6 7-1 1-7 4-10 4-16 0-11-10-12-15-8z"
        fill={palette.iconTile}
      />
    </>
  ),
  chat: (
    <>
      <Path
        d="M83 58h28a9 9 0 0 1 9 9v36l-12-9H83a9 9 0 0 1-9-9V67a9 9 0 0 1 9-9z"
        fill={palette.bandEnd}
      />
      <Path
        d="M50 32h42a9 9 0 0 1 9 9v24a9 9 0 0 1-9 9H55L41 85V41a9 9 0 0 1 9-9z"
        fill={palette.card}
      />
      <Path d="M56 47h30M56 59h18" />
    </>
  ),
  bell: (
    <>
      <Circle cx={80} cy={92} r={10} fill={palette.bandEnd} />
      <Path
        d="M80 33c-15 0-24 11-24 25 0 18-8 22-8 30h64c0-8-8-12-8-30 0-14-9-25-24-25z"
        fill={palette.card}
      />
      <Path d="M80 26v7M67 58c0-6 2-10 7-13" />
    </>
  ),
  inbox: (
    <>
      <Path d="M42 70l13-34h50l13 34v18H42z" fill={palette.card} />
      <Path
        d="M42 70h22l5 10h22l5-10h22v19a8 8 0 0 1-8 8H50a8 8 0 0 1-8-8z"
        fill={palette.bandEnd}
      />
      <Path d="M70 56l7 7 13-14" />
    </>
  ),
  people: (
    <>
      <Circle cx={68} cy={46} r={14} fill={palette.card} />
      <Path d="M42 97c0-19 11-29 26-29s26 10 26 29z" fill={palette.card} />
      <Circle cx={102} cy={63} r={10} fill={palette.bandEnd} />
      <Path d="M84 97c0-12 8-18 18-18s18 6 18 18z" fill={palette.bandEnd} />
    </>
  ),
  map: (
    <>
      <Path d="M40 56l26-8 28 8 26-8v44l-26 8-28-8-26 8z" fill={palette.card} />
      <Path d="M66 48v44M94 56v44" />
      <Path
        d="M80 74S62 57 62 44a18 18 0 0 1 36 0c0 13-18 30-18 30z"
        fill={palette.bandEnd}
      />
      <Circle cx={80} cy={44} r={6} fill={palette.card} />
    </>
  ),
  trouble: (
    <>
      <Path
        d="M58 92a19 19 0 0 1-3-38 26 26 0 0 1 50 0 19 19 0 0 1-3 38z"
        fill={palette.card}
      />
      <Path d="M80 52v17M80 79v.5" strokeWidth={5} />
    </>
  ),
};

export type DrawingName = keyof typeof subjects;

export function Drawing({ name }: { name: DrawingName }) {
  return (
    <Svg width={160} height={128} viewBox="0 0 160 128" aria-hidden>
      <G fill={palette.bandStart}>
        <Circle cx={80} cy={64} r={60} opacity={0.14} />
        <Circle cx={14} cy={92} r={5} opacity={0.3} />
        <Circle cx={146} cy={30} r={7} opacity={0.22} />
        <Circle cx={152} cy={52} r={3} opacity={0.4} />
      </G>
      <G
        fill="none"
        stroke={palette.action}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {subjects[name]}
      </G>
    </Svg>
  );
}
