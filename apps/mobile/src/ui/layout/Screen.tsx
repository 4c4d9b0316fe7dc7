import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useAppTheme } from '../theme';
import { ConnectionBanner } from './ConnectionBanner';
import { Header, type HeaderProps } from './Header';

export interface ScreenProps extends HeaderProps {
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen in a navigator. */
export function Screen({ footer, children, ...headerProps }: ScreenProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const backgroundColor = colors.background;

  return (
    <View
      style={[styles.fill, { backgroundColor, paddingTop: insets.top, paddingBottom: bottomInset }]}
    >
      <Header {...headerProps} />
      <ConnectionBanner />
      <View style={styles.fill}>{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={[styles.footer, { backgroundColor, borderColor: colors.outlineVariant }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
