import type { LocalDate } from '@workforce/domain/calendar';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { spacing } from '../../../ui/theme';
import { calculateAxis } from './axis';
import { Cursor } from './Cursor';
import { DateAxis } from './DateAxis';
import { Plot, Y_LABEL_WIDTH } from './Plot';

const DRAG_THRESHOLD = 6;
const RIGHT_MARGIN = spacing.lg;

interface ChartSliderProps {
  dates: LocalDate[];
  values: number[];
  selectedIndex: number;
  /** For screen readers: the whole chart, and the selected point. */
  label: string;
  valueText: string;
  onChange: (index: number) => void;
}

/**
 * A line chart on which a tap or a horizontal drag selects a point. LineChart's own pointer takes
 * every touch and never releases it, so the screen would not scroll under a finger on the chart.
 */
export function ChartSlider(props: ChartSliderProps): ReactNode {
  const { dates, values, selectedIndex, label, valueText, onChange } = props;
  const [width, setWidth] = useState(0);
  const axis = useMemo(() => calculateAxis(values), [values]);
  const plotWidth = width - Y_LABEL_WIDTH - RIGHT_MARGIN;
  const pointSpacing = plotWidth / Math.max(values.length - 1, 1);

  function selectIndex(index: number): void {
    onChange(Math.min(Math.max(index, 0), values.length - 1));
  }

  function selectPosition({ x }: { x: number }): void {
    selectIndex(Math.round((x - Y_LABEL_WIDTH) / pointSpacing));
  }

  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .runOnJS(true)
    .onUpdate(selectPosition)
    .withTestId(`chartDrag-${dates[0]}`);
  const tap = Gesture.Tap()
    .maxDistance(2 * DRAG_THRESHOLD)
    .runOnJS(true)
    .onStart(selectPosition);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        <Plot values={values} axis={axis} width={Math.max(plotWidth, 1)} />
        {plotWidth > 0 && (
          <Cursor
            x={Y_LABEL_WIDTH + selectedIndex * pointSpacing}
            value={values[selectedIndex] ?? 0}
            axis={axis}
          />
        )}
        <DateAxis dates={dates} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { paddingRight: RIGHT_MARGIN, paddingBottom: spacing.md },
});
