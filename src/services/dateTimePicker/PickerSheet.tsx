import { palette } from '@molaro/client/palette';
import type { ReactNode } from 'react';
import { Button, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

/** iOS's picker is a bare view, which apps put under a bar with two system buttons. */
export function PickerSheet(props: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={props.onCancel}>
        <Pressable
          accessible={false}
          onPress={props.onCancel}
          style={styles.outside}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.bar}>
            <Button
              title={props.cancelLabel}
              color={palette.secondary}
              onPress={() => props.onCancel()}
            />
            <Button
              title={props.confirmLabel}
              color={palette.action}
              onPress={() => props.onConfirm()}
            />
          </View>
          {props.children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  outside: { flex: 1 },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: palette.card,
  },
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 12,
  },
});
