import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { Notice } from '../common/Notice';
import { AXIS_WIDTH } from './HourLines';

/** Lies over the grid, and lets taps through to the times beneath. */
export function EmptyGridHint() {
  const { t } = useTranslation();
  return (
    <View style={styles.hint}>
      <Notice text={t('calendar.nothingBooked')} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: spacing.small,
    left: AXIS_WIDTH + spacing.small,
    right: spacing.small,
    pointerEvents: 'none',
  },
});
