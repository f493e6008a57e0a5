import { type Entry, type Move } from '@molaro/client/calendar/entries';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { palette } from '@molaro/client/palette';
import { clinicTimeOf } from '@molaro/core/clinicTime';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { radii, spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { topOf, type Grid, type Tile } from './gridLayout';
import { TileFace } from './TileFace';
import type { EdgeScroll } from './useEdgeScroll';
import { useTileDrag } from './useTileDrag';

interface Props {
  tile: Tile;
  grid: Grid;
  edgeScroll: EdgeScroll;
  onOpen(entry: Entry): void;
  onDrop(move: Move): void;
}

export function EntryTile({ tile, grid, edgeScroll, onOpen, onDrop }: Props) {
  const { entry } = tile;
  const words = useCalendarWords();
  const { gesture, offset, target } = useTileDrag(
    tile,
    grid,
    edgeScroll,
    onDrop,
  );
  const width = grid.dayWidth / tile.lanes;
  const height = (tile.end - tile.start) * grid.minuteHeight;
  const size = { height, isNarrow: grid.dates.length > 1 };
  const place = {
    top: topOf(tile.start, grid),
    left: tile.day * grid.dayWidth + tile.lane * width,
    width,
    height,
  };

  return (
    <>
      <View style={[styles.frame, place]}>
        <GestureDetector gesture={gesture}>
          <Touchable
            aria-label={words.entry(entry).spoken}
            onPress={() => onOpen(entry)}
            style={[styles.fill, target && styles.leftBehind]}
          >
            <TileFace entry={entry} {...size} />
          </Touchable>
        </GestureDetector>
      </View>
      {/* A copy follows the finger. Raising the tile itself would re-insert its native view, which cancels the gesture. */}
      {target && (
        <Animated.View
          style={[
            styles.frame,
            place,
            styles.copy,
            { transform: offset.getTranslateTransform() },
          ]}
        >
          <TileFace entry={{ ...entry, ...target }} {...size} isLifted />
          <View style={styles.target}>
            <AppText
              variant="smallStrong"
              colour="onAction"
              centred
              allowFontScaling={false}
            >
              {clinicTimeOf(target.startAt, grid.schedule.timezone)}
            </AppText>
          </View>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingLeft: 2, paddingBottom: 2 },
  fill: { flex: 1 },
  leftBehind: { opacity: 0.4 },
  copy: { zIndex: 1, pointerEvents: 'none' },
  // Above the tile, where the finger doesn't hide it.
  target: {
    position: 'absolute',
    top: -spacing.large,
    width: 52,
    borderRadius: radii.round,
    backgroundColor: palette.action,
  },
});
