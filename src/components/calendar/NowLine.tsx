import { placeOf } from '@molaro/client/calendar/grid';
import { palette } from '@molaro/client/palette';
import { useNow } from '@molaro/client/useNow';
import { StyleSheet, View } from 'react-native';
import { topOf, type Grid } from './gridLayout';

export function NowLine({ grid }: { grid: Grid }) {
  const place = placeOf(useNow(), grid);
  if (!place) {
    return null;
  }
  const { dayWidth } = grid;
  return (
    <View
      style={[
        styles.line,
        {
          top: topOf(place.minute, grid),
          left: place.day * dayWidth,
          width: dayWidth,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    height: 2,
    marginTop: -1,
    backgroundColor: palette.danger,
    pointerEvents: 'none',
  },
});
