import { useFormats } from '@molaro/client/formats/useFormats';
import { palette } from '@molaro/client/palette';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface Props {
  durations: number[];
  minutes: number;
  onChange(minutes: number): void;
}

export function DurationStepper({ durations, minutes, onChange }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const shorter = durations.filter(duration => duration < minutes);
  const longer = durations.filter(duration => duration > minutes);
  return (
    <View style={styles.row}>
      <AppText variant="label" colour="heading">
        {t('calendar.duration')}
      </AppText>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('calendar.shorter')}
          disabled={shorter.length === 0}
          onPress={() => onChange(Math.max(...shorter))}
        />
        <AppText
          aria-live="polite"
          colour="heading"
          centred
          style={styles.value}
        >
          {formats.duration(minutes)}
        </AppText>
        <IconButton
          icon={Plus}
          label={t('calendar.longer')}
          disabled={longer.length === 0}
          onPress={() => onChange(Math.min(...longer))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: palette.inset,
  },
  value: { minWidth: 88 },
});
