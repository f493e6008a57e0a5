import { useFormats } from '@molaro/client/formats/useFormats';
import { palette } from '@molaro/client/palette';
import type { DateRange } from '@molaro/core/api/dateRange';
import { consecutiveDates } from '@molaro/core/clinicTime';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { TIGHT_FONT_SCALE } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { AXIS_WIDTH } from './HourLines';

interface Props {
  week: DateRange;
  today: string;
  onSelect(date: string): void;
  onPrevious(): void;
  onNext(): void;
}

/** Unlike the week strip, its days line up with the grid's columns. */
export function WeekHeading({
  week,
  today,
  onSelect,
  onPrevious,
  onNext,
}: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View style={styles.heading}>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousWeek')}
          onPress={onPrevious}
        />
        <AppText
          variant="strong"
          colour="heading"
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        >
          {formats.dateSpan(week.from, week.to)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextWeek')}
          onPress={onNext}
        />
      </View>
      <View style={styles.days}>
        {consecutiveDates(week.from, 7).map(date => {
          const text = {
            colour: date === today ? 'onAction' : 'heading',
            maxFontSizeMultiplier: TIGHT_FONT_SCALE,
          } as const;
          return (
            <Touchable
              key={date}
              aria-label={formats.fullDate(date)}
              onPress={() => onSelect(date)}
              style={[styles.day, date === today && styles.today]}
            >
              <AppText variant="caption" {...text}>
                {formats.weekday(date)}
              </AppText>
              <AppText variant="smallStrong" {...text}>
                {Number(date.slice(8))}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingVertical: spacing.tiny,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  days: { flexDirection: 'row', paddingLeft: AXIS_WIDTH },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radii.small,
  },
  today: { backgroundColor: palette.action },
});
