import { useFormats } from '@molaro/client/formats/useFormats';
import { palette } from '@molaro/client/palette';
import { addDays } from '@molaro/core/clinicTime';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/measures';
import { TIGHT_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface WeekPagerProps {
  /** The first of the seven dates. */
  from: string;
  /** An arrow without its handler is disabled. */
  onPrevious?(): void;
  onNext?(): void;
  /** Makes the week's name a button. */
  onGoToDate?(): void;
}

export function WeekPager({
  from,
  onPrevious,
  onNext,
  onGoToDate,
}: WeekPagerProps) {
  const { t } = useTranslation();
  const span = useFormats().dateSpan(from, addDays(from, 6));
  const name = (
    <AppText
      variant="strong"
      colour="heading"
      maxFontSizeMultiplier={TIGHT_FONT_SCALE}
    >
      {span}
    </AppText>
  );

  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previousWeek')}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      {onGoToDate ? (
        <Touchable
          accessibilityHint={t('calendar.goToDate')}
          onPress={() => onGoToDate()}
          style={styles.button}
        >
          {name}
          <ChevronDown size={18} color={palette.action} />
        </Touchable>
      ) : (
        name
      )}
      <IconButton
        icon={ChevronRight}
        label={t('common.nextWeek')}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
  },
});
