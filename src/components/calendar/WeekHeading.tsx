import { useFormats } from '@molaro/client/formats/useFormats';
import { palette } from '@molaro/client/palette';
import { consecutiveDates } from '@molaro/core/clinicTime';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { TIGHT_FONT_SCALE } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { WeekPager, type WeekPagerProps } from '../common/WeekPager';
import { AXIS_WIDTH } from './HourLines';

interface Props extends WeekPagerProps {
  today: string;
  onSelect(date: string): void;
}

/** Unlike the week strip, its days line up with the grid's columns. */
export function WeekHeading({ today, onSelect, ...pager }: Props) {
  const formats = useFormats();
  return (
    <View style={styles.heading}>
      <WeekPager {...pager} />
      <View style={styles.days}>
        {consecutiveDates(pager.from, 7).map(date => {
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
  days: { flexDirection: 'row', paddingLeft: AXIS_WIDTH },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radii.small,
  },
  today: { backgroundColor: palette.action },
});
