import { palette } from '@molaro/client/palette';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { AppText } from './AppText';

interface Props {
  icon: LucideIcon;
  label: string;
  value: string | ReactElement;
}

export function InfoRow({ icon: Icon, label, value }: Props) {
  return (
    <View style={styles.row}>
      <Icon size={18} color={palette.action} />
      <AppText variant="small" colour="secondary">
        {label}
      </AppText>
      <View style={styles.value}>
        {typeof value === 'string' ? (
          <AppText variant="label" colour="heading" style={styles.valueText}>
            {value}
          </AppText>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  value: { flex: 1, alignItems: 'flex-end' },
  valueText: { textAlign: 'right' },
});
