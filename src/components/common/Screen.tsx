import { palette } from '@molaro/client/palette';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../styles/measures';
import { surfaces } from '../../styles/surfaces';
import { FormScrollView } from './FormScrollView';
import { StatusBanners } from './StatusBanners';

interface Props {
  children: ReactNode;
  /** Stays at the bottom on white, and rides above the keyboard. */
  footer?: ReactNode;
  /** For a route with `headerShown: false`. */
  headerless?: boolean;
}

/** The frame of every screen: safe areas, the "Offline" banner and room for the keyboard. */
export function Screen({ children, footer, headerless }: Props) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.fill,
        {
          paddingBottom: hasTabBar ? 0 : insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: footer ? palette.card : palette.page,
        },
      ]}
    >
      {headerless && (
        <View style={[styles.statusBar, { height: insets.top }]} />
      )}
      <StatusBanners />
      {/* Edge to edge, Android no longer resizes the window for the keyboard, so it pads as iOS does. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerless ? 0 : insets.top + sizes.header}
        style={styles.fill}
      >
        <View style={styles.content}>{children}</View>
        {Boolean(footer) && (
          <View style={[styles.footer, !headerless && styles.ruled]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen whose content is a scrolling column of cards or fields. */
export function ScrollScreen({ children, ...screenProps }: Props) {
  return (
    <Screen {...screenProps}>
      <FormScrollView contentContainerStyle={surfaces.page}>
        {children}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statusBar: { backgroundColor: palette.page },
  content: { flex: 1, backgroundColor: palette.page },
  ruled: { borderTopWidth: 1, borderTopColor: palette.border },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
});
