import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';

/**
 * Starts a drag within the column. It lies over the card's corner, outside the card's own gesture.
 * With a screen reader, the Move menu puts a card first.
 */
export function ReorderHandle({ onDrag }: { onDrag: () => void }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Pressable aria-hidden testID="reorder-handle" onPressIn={onDrag} style={styles.handle}>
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
    alignItems: 'center',
    justifyContent: 'center',
  },
});
