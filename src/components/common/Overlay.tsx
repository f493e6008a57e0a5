import { palette } from '@molaro/client/palette';
import type { ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  visible: boolean;
  onClose(): void;
  placement: 'center' | 'flex-end';
  children: ReactNode;
}

/**
 * The scrim under sheets and dialogs. A tap on it closes, as Android's back button does.
 * Never open one over another: when two close together, iOS leaves the lower one on screen.
 */
export function Overlay({ visible, onClose, placement, children }: Props) {
  const insets = useSafeAreaInsets();

  // Tapping beside a field is how an iPhone's keyboard is put away, which must not cost the text.
  function pressScrim() {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onClose();
    }
  }

  return (
    <Modal
      visible={visible}
      onRequestClose={() => onClose()}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[
          styles.scrim,
          { justifyContent: placement, paddingTop: insets.top },
        ]}
      >
        <Pressable
          aria-hidden
          onPress={pressScrim}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
});
