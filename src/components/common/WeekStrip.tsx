import { useFormats } from '@molaro/client/formats/useFormats';
import { palette } from '@molaro/client/palette';
import { addDays, consecutiveDates } from '@molaro/core/clinicTime';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { surfaces } from '../../styles/surfaces';
import { fonts, TIGHT_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface Props {
  /** The first of the seven dates. */
  from: string;
  selected: string | undefined;
  onSelect(date: string): void;
  /** An arrow without its handler is disabled. */
  onPrevious?(): void;
  onNext?(): void;
  /** Greys a day that has nothing to offer. It can still be chosen. */
  isQuiet?(date: string): boolean;
}

export function WeekStrip({
  from,
  selected,
  onSelect,
  onPrevious,
  onNext,
  isQuiet,
}: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View style={[surfaces.card, styles.strip]}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousWeek')}
          disabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
        <AppText variant="strong" colour="heading" centred style={styles.span}>
          {formats.dateSpan(from, addDays(from, 6))}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextWeek')}
          disabled={!onNext}
          onPress={() => onNext?.()}
        />
      </View>
      <View style={styles.row}>
        {consecutiveDates(from, 7).map(date => (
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
  span: { flex: 1 },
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
