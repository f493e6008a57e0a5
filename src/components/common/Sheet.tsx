import { palette } from '@molaro/client/palette';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../styles/measures';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const ENTRY_OFFSET = 240;
const CLOSING_DRAG = 80;

interface Props {
  visible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ visible, ...panel }: Props) {
  return (
    <Overlay visible={visible} onClose={panel.onClose} placement="flex-end">
      <Panel {...panel} />
    </Overlay>
  );
}

function slideIntoPlace(offset: Animated.Value) {
  Animated.timing(offset, {
    toValue: 0,
    duration: 200,
    useNativeDriver: true,
  }).start();
}

function Panel({ title, onClose, children }: Omit<Props, 'visible'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));
  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) => {
          slideIntoPlace(offset);
          if (dy > CLOSING_DRAG) {
            onClose();
          }
        },
      }),
    [offset, onClose],
  );

  useEffect(() => slideIntoPlace(offset), [offset]);

  return (
    <Animated.View
      style={[
        styles.panel,
        { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
      ]}
    >
      <View {...drag.panHandlers}>
        <View style={styles.handle} />
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="subheading"
            colour="heading"
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon={X}
            label={t('common.close')}
            colour="secondary"
            onPress={onClose}
          />
        </View>
      </View>
      <FormScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </FormScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    marginTop: spacing.large,
    backgroundColor: palette.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.small,
    borderRadius: radii.round,
    backgroundColor: palette.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.tiny,
  },
  title: { flex: 1, paddingVertical: spacing.small },
  content: {
    padding: spacing.gutter,
    paddingTop: spacing.tiny,
    gap: spacing.medium,
  },
});
