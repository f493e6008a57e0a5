import {
  coloursOf,
  type Entry,
  type Move,
} from '@molaro/client/calendar/entries';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { palette } from '@molaro/client/palette';
import { clinicTimeOf } from '@molaro/core/clinicTime';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { radii, spacing } from '../../styles/measures';
import { shadows } from '../../styles/surfaces';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { topOf, type Grid, type Tile } from './gridLayout';
import { Hatching } from './Hatching';
import { NarrowTileText, TileText } from './TileText';
import type { EdgeScroll } from './useEdgeScroll';
import { useTileDrag } from './useTileDrag';

/** A long entry repeats its caption, so that one is in sight wherever the grid is scrolled. */
const CAPTION_SPACING = 300;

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
  const { fill, stripe } = coloursOf(entry);
  const isNarrow = grid.dates.length > 1;
  const width = grid.dayWidth / tile.lanes;
  const height = (tile.end - tile.start) * grid.minuteHeight;
  const Caption = isNarrow ? NarrowTileText : TileText;
  const captions = Math.ceil(height / CAPTION_SPACING);
  const frame = {
    top: topOf(tile.start, grid),
    left: tile.day * grid.dayWidth + tile.lane * width,
    width,
    height,
    transform: offset.getTranslateTransform(),
  };

  return (
    <Animated.View style={[styles.frame, frame, target && styles.onTop]}>
      <GestureDetector gesture={gesture}>
        <Touchable
          aria-label={words.entry(entry).spoken}
          onPress={() => onOpen(entry)}
          style={[
            styles.tile,
            { backgroundColor: fill },
            entry.kind === 'held' && styles.held,
            target && styles.lifted,
          ]}
        >
          {entry.kind === 'block' && <Hatching />}
          <View style={{ width: isNarrow ? 2 : 4, backgroundColor: stripe }} />
          <View style={styles.captions}>
            {Array.from({ length: captions }, (_, index) => (
              <Caption
                key={index}
                entry={{ ...entry, ...target }}
                height={height / captions}
              />
            ))}
          </View>
        </Touchable>
      </GestureDetector>
      {target && (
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
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingLeft: 2, paddingBottom: 2 },
  onTop: {
    zIndex: 1,
    borderRadius: radii.small,
    backgroundColor: palette.card,
  },
  captions: { flex: 1 },
  tile: { flex: 1, flexDirection: 'row', borderRadius: 6, overflow: 'hidden' },
  held: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.bandStart,
  },
  lifted: {
    borderWidth: 1,
    borderColor: palette.action,
    boxShadow: shadows.raised,
  },
  // Above the tile, where the finger doesn't hide it.
  target: {
    position: 'absolute',
    top: -spacing.large,
    width: 52,
    borderRadius: radii.round,
    backgroundColor: palette.action,
  },
});
