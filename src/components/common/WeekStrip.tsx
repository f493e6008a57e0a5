import { useFormats } from '@molaro/client/formats/useFormats';
import { palette } from '@molaro/client/palette';
import { consecutiveDates } from '@molaro/core/clinicTime';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { surfaces } from '../../styles/surfaces';
import { fonts, TIGHT_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { WeekPager, type WeekPagerProps } from './WeekPager';

interface Props extends WeekPagerProps {
  selected: string | undefined;
  onSelect(date: string): void;
  /** Greys a day that has nothing to offer. It can still be chosen. */
  isQuiet?(date: string): boolean;
}

export function WeekStrip({ selected, onSelect, isQuiet, ...pager }: Props) {
  return (
    <View style={[surfaces.card, styles.strip]}>
      <WeekPager {...pager} />
      <View style={styles.row}>
        {consecutiveDates(pager.from, 7).map(date => (
          <DayCell
            key={date}
            date={date}
            isSelected={date === selected}
            isQuiet={isQuiet?.(date) ?? false}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </View>
  );
}

interface DayCellProps {
  date: string;
  isSelected: boolean;
  isQuiet: boolean;
  onPress(): void;
}

function DayCell({ date, isSelected, isQuiet, onPress }: DayCellProps) {
  const formats = useFormats();
  const idleColour = isQuiet ? 'placeholder' : 'heading';
  const colour = isSelected ? 'onAction' : idleColour;
  return (
    <Touchable
      aria-label={`${formats.weekday(date)}, ${formats.fullDate(date)}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          isQuiet && styles.quiet,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant="caption"
          colour={colour}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        >
          {formats.weekday(date)}
        </AppText>
        <AppText
          colour={colour}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          style={!isQuiet && styles.boldDay}
        >
          {Number(date.slice(8))}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: 10,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.gutter,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  // The gap lies inside the target, which keeps it 44 wide on a 360-wide phone.
  target: { flex: 1, paddingHorizontal: 3 },
  cell: {
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: radii.small,
    backgroundColor: palette.inset,
  },
  quiet: { backgroundColor: palette.card },
  selected: { backgroundColor: palette.action },
  boldDay: { fontFamily: fonts.bold },
});
