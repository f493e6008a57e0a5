import { useFormats } from '@molaro/client/formats/useFormats';
import type { Dentist } from '@molaro/core/api/dentists';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

interface Props {
  dentist: Dentist;
  distanceKm: number | undefined;
  showsAddress?: boolean;
}

export function DentistSummary({ dentist, distanceKm, showsAddress }: Props) {
  const formats = useFormats();
  return (
    <View style={styles.summary}>
      <Avatar name={dentist.displayName} shape="square" />
      <View style={styles.fill}>
        <View style={styles.nameRow}>
          <AppText variant="strong" colour="heading" style={styles.fill}>
            {dentist.displayName}
          </AppText>
          {distanceKm !== undefined && (
            <AppText variant="smallStrong" colour="action">
              {formats.distance(distanceKm)}
            </AppText>
          )}
        </View>
        <AppText variant="small">{dentist.clinicName}</AppText>
        {showsAddress && (
          <AppText variant="caption" colour="secondary" numberOfLines={2}>
            {dentist.address}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  fill: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.small },
});
