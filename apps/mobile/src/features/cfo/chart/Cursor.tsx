import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../../ui/theme';
import type { Axis } from './axis';
import { PLOT_HEIGHT, PLOT_TOP } from './Plot';

const DOT_SIZE = 12;

/** Marks the selected point with a vertical line and a dot. */
export function Cursor({ x, value, axis }: { x: number; value: number; axis: Axis }): ReactNode {
  const { colors } = useAppTheme();
  const y = (PLOT_HEIGHT * (axis.max - value)) / (axis.max - axis.min);
  const backgroundColor = value < 0 ? colors.error : colors.primary;
  return (
    <View style={[styles.line, { left: x, backgroundColor: colors.outline }]}>
      <View style={[styles.dot, { top: y, backgroundColor, borderColor: colors.surface }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: PLOT_TOP,
    width: 1,
    height: PLOT_HEIGHT,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
});
