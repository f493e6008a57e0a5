import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';

interface Props {
  /** Gives each button half the row, however short its label. */
  equal?: boolean;
  children: ReactNode;
}

/** Buttons side by side, which stack when their labels need the room. */
export function ButtonRow({ equal, children }: Props) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button =>
          button && (
            <View style={[styles.cell, equal && styles.half]}>{button}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
  half: { minWidth: '48%' },
});
