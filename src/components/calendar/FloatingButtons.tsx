import { palette } from '@molaro/client/palette';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { shadows } from '../../styles/surfaces';
import { IconButton } from '../common/IconButton';
import { PillChip } from '../common/PillChip';
import { Touchable } from '../common/Touchable';

const ADD_BUTTON_SIZE = 56;
export const FLOATING_BUTTONS_ROOM = ADD_BUTTON_SIZE + 2 * spacing.gutter;

interface Props {
  date: string;
  /** Left out while today is shown. */
  onToday?(): void;
  onOptions(): void;
}

export function FloatingButtons({ date, onToday, onOptions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <View style={styles.row}>
      {onToday && (
        <PillChip
          label={t('formats.today')}
          onPress={onToday}
          style={styles.small}
        />
      )}
      <View style={styles.small}>
        <IconButton
          icon={Ellipsis}
          label={t('calendar.options')}
          onPress={onOptions}
        />
      </View>
      <Touchable
        aria-label={t('calendar.newAppointment')}
        disabled={isOffline}
        onPress={() => navigation.navigate('NewAppointment', { date })}
        style={[styles.add, isOffline && styles.disabled]}
      >
        <Plus size={28} color={palette.onAction} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: spacing.large,
    bottom: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  small: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.round,
    backgroundColor: palette.card,
    boxShadow: shadows.raised,
  },
  add: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.action,
    boxShadow: shadows.raised,
  },
  disabled: { backgroundColor: palette.blockedStripe },
});
