import { palette } from '@molaro/client/palette';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { AppText } from './AppText';

/** Someone's own words inside a card, such as the reason for a visit. */
export function InsetNote({ label, text }: { label?: string; text: string }) {
  return (
    <View style={styles.note}>
      {Boolean(label) && (
        <AppText variant="caption" colour="secondary">
          {label}
        </AppText>
      )}
      <AppText variant="small">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.small,
    backgroundColor: palette.inset,
  },
});
