import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { CORNER_RADIUS, TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';

const LONG_PRESS_MS = 150;

/**
 * Starts a drag within the column. It lies over the card's corner, outside the card's own gesture.
 * With a screen reader, the Move menu puts a card first.
 */
export function ReorderHandle({ onDrag }: { onDrag: () => void }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Pressable
      aria-hidden
      // The list stays stuck in a drag if a swipe takes the touch after `onDrag`, so a swipe must not start one.
      onLongPress={onDrag}
      delayLongPress={LONG_PRESS_MS}
      // Without a background, Android passes the touch to the card's gesture too.
      style={[styles.handle, { backgroundColor: colors.surface }]}
    >
      <Icon source="drag-horizontal-variant" size={20} color={colors.outline} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderTopRightRadius: CORNER_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
