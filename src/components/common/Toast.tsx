import { palette } from '@molaro/client/palette';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../styles/measures';
import { shadows } from '../../styles/surfaces';
import { AppText } from './AppText';

const SHOWN_FOR = 4000;

const ToastContext = createContext<(text: string) => void>(() => {});

/** Gives a function that briefly confirms a success. A failure belongs in a `FailureNotice`, which stays. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    if (text === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => setText(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <ToastContext value={setText}>
      {children}
      {text !== null && (
        <View style={[styles.toast, { marginBottom: insets.bottom }]}>
          <CircleCheck size={20} color={palette.onAction} />
          <AppText variant="label" colour="onAction" style={styles.text}>
            {text}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    // High enough to clear a floating button, or a footer that shows a failure.
    bottom: sizes.tabBar + 84,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.medium,
    borderRadius: radii.control,
    backgroundColor: palette.offlineBanner,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
