import { useFormats } from '@molaro/client/formats/useFormats';
import type { Slot } from '@molaro/core/api/dentists';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { PillChip } from '../common/PillChip';

interface Props {
  slots: Slot[];
  timezone: string;
  labelOf(startAt: string, timezone: string): string;
  onChoose(startAt: string): void;
}

/** Free times, three to a row, or fewer where large type needs the room. */
export function SlotGrid({ slots, timezone, labelOf, onChoose }: Props) {
  const formats = useFormats();
  return (
    <View style={styles.grid}>
      {slots.map(({ startAt }) => (
        <View key={startAt} style={styles.cell}>
          <PillChip
            label={labelOf(startAt, timezone)}
            accessibilityLabel={formats.dayAndTime(startAt, timezone)}
            onPress={() => onChoose(startAt)}
            style={styles.chip}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny },
  cell: { minWidth: '33.3%', padding: spacing.tiny },
  chip: { paddingHorizontal: spacing.tiny },
});
