import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { spacing, useAppTheme } from '../theme';

interface SheetProps {
  title: string;
  /** A sheet with a paged list needs the full height. Otherwise it is as tall as its content. */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A panel over the screen, open while it is rendered. It is not a native modal, which would stay
 * above the lock screen. Its content cannot use navigation hooks.
 */
export function Sheet({ title, isFullHeight = false, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        testID="sheet"
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.wrapper}
        contentContainerStyle={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          {
            backgroundColor: colors.background,
            paddingBottom: Math.max(insets.bottom, keyboardHeight),
          },
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: spacing.xl },
  sheet: {
    flexShrink: 1,
    justifyContent: 'flex-start',
    borderTopLeftRadius: spacing.lg,
    borderTopRightRadius: spacing.lg,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
});
