import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { AppText } from './AppText';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  counter?: string;
  children: ReactNode;
}

/** A label above any control, and its error or hint beneath. */
export function Field({ label, hint, error, counter, children }: Props) {
  return (
    <View style={styles.field}>
      <AppText variant="label" colour="heading">
        {label}
      </AppText>
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.notes}>
          <AppText
            variant="caption"
            colour={error ? 'dangerText' : 'secondary'}
            role={error ? 'alert' : undefined}
            aria-live="polite"
            style={styles.note}
          >
            {error || hint}
          </AppText>
          <AppText variant="caption" colour="secondary">
            {counter}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
  notes: { flexDirection: 'row', gap: spacing.small },
  note: { flex: 1 },
});
