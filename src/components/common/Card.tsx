import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../styles/measures';
import { surfaces } from '../../styles/surfaces';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[surfaces.card, styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, gap: spacing.medium },
});
