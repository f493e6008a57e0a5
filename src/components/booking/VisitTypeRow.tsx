import { useFormats } from '@molaro/client/formats/useFormats';
import type { VisitType } from '@molaro/core/api/visitTypes';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';

export function VisitTypeRow({
  visitType,
}: {
  visitType: Omit<VisitType, 'id'>;
}) {
  const formats = useFormats();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" colour="heading">
          {visitType.name}
        </AppText>
        <AppText variant="caption" colour="secondary">
          {formats.duration(visitType.minutes)}
        </AppText>
      </View>
      {visitType.price !== null && (
        <AppText variant="smallStrong" colour="action">
          {formats.price(visitType.price)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.tiny,
  },
  text: { flex: 1 },
});
