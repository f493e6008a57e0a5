import type { Entry } from '@molaro/client/calendar/entries';
import { palette } from '@molaro/client/palette';
import {
  appointmentStatuses,
  type AppointmentStatus,
} from '@molaro/core/vocabulary';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';

const icons = {
  requested: Hourglass,
  confirmed: Check,
  completed: CheckCheck,
  no_show: UserX,
  declined: Minus,
  cancelled: X,
};

export function StatusIcon({ status }: { status: AppointmentStatus }) {
  const Icon = icons[status];
  return <Icon size={12} color={palette.body} />;
}

export function StatusLegend({ entries }: { entries: Entry[] }) {
  const { t } = useTranslation();
  const shown = appointmentStatuses.filter(status =>
    entries.some(
      entry => entry.kind === 'appointment' && entry.status === status,
    ),
  );
  return (
    <View aria-hidden style={styles.legend}>
      {shown.map(status => (
        <View key={status} style={styles.item}>
          <StatusIcon status={status} />
          <AppText variant="caption">{t(`status.${status}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.medium,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
