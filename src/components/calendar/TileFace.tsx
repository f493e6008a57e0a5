import { coloursOf, type Entry } from '@molaro/client/calendar/entries';
import { palette } from '@molaro/client/palette';
import { StyleSheet, View } from 'react-native';
import { shadows } from '../../styles/surfaces';
import { Hatching } from './Hatching';
import { NarrowTileText, TileText } from './TileText';

/** A long entry repeats its caption, so that one is in sight wherever the grid is scrolled. */
const CAPTION_SPACING = 300;

interface Props {
  entry: Entry;
  height: number;
  isNarrow: boolean;
  isLifted?: boolean;
}

export function TileFace({ entry, height, isNarrow, isLifted }: Props) {
  const { fill, stripe } = coloursOf(entry);
  const Caption = isNarrow ? NarrowTileText : TileText;
  const captions = Math.ceil(height / CAPTION_SPACING);

  return (
    <View
      style={[
        styles.face,
        { backgroundColor: fill },
        entry.kind === 'held' && styles.held,
        isLifted && styles.lifted,
      ]}
    >
      {entry.kind === 'block' && <Hatching />}
      <View style={{ width: isNarrow ? 2 : 4, backgroundColor: stripe }} />
      <View style={styles.captions}>
        {Array.from({ length: captions }, (_, index) => (
          <Caption key={index} entry={entry} height={height / captions} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, flexDirection: 'row', borderRadius: 6, overflow: 'hidden' },
  captions: { flex: 1 },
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
});
