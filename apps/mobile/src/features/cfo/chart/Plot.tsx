import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useFormatter } from '../../../i18n/useFormatter';
import { spacing, useAppTheme } from '../../../ui/theme';
import { abbreviateNumber, type Axis } from './axis';

export const PLOT_HEIGHT = 144;
export const Y_LABEL_WIDTH = 62;
/** The space that LineChart leaves above its top rule. */
export const PLOT_TOP = 10;
export const AXIS_FONT_SIZE = 11;

interface PlotProps {
  values: number[];
  axis: Axis;
  /** Without the labels of the y axis. */
  width: number;
}

/** The line, its rules and the y axis. It is memoized, because a drag re-renders its parent. */
export const Plot = memo(function Plot({ values, axis, width }: PlotProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const { formatNumber } = useFormatter();

  function formatTick(tick: number): string {
    const { value, unit } = abbreviateNumber(tick);
    return t(`cfo.chart.units.${unit}`, { value: formatNumber(value) });
  }

  // LineChart adds height for negative values, so it gets each value's distance from `axis.min`.
  return (
    <View style={styles.plot}>
      <LineChart
        data={values.map((value) => ({ value: value - axis.min }))}
        maxValue={axis.max - axis.min}
        noOfSections={axis.ticks.length - 1}
        width={width}
        height={PLOT_HEIGHT}
        spacing={width / Math.max(values.length - 1, 1)}
        initialSpacing={0}
        endSpacing={0}
        // LineChart runs five animations on the JavaScript thread, even without `isAnimated`.
        animationDuration={0}
        // A larger label would be clipped to another number.
        allowFontScaling={false}
        disableScroll
        hideDataPoints
        areaChart
        thickness={2}
        color={colors.primary}
        startFillColor={colors.primary}
        endFillColor={colors.primary}
        startOpacity={0.2}
        endOpacity={0}
        rulesType="solid"
        rulesColor={colors.outlineVariant}
        rulesConfigArray={axis.ticks
          .slice(1)
          .map((tick) => (tick === 0 ? { rulesColor: tones.critical.foreground } : {}))}
        xAxisColor={colors.outlineVariant}
        yAxisThickness={0}
        yAxisExtraHeight={PLOT_TOP}
        yAxisLabelWidth={Y_LABEL_WIDTH}
        yAxisLabelTexts={axis.ticks.map(formatTick)}
        yAxisTextStyle={[styles.tickLabel, { color: colors.onSurfaceVariant }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { height: PLOT_TOP + PLOT_HEIGHT + spacing.sm, pointerEvents: 'none' },
  tickLabel: { flex: 1, paddingRight: spacing.sm, textAlign: 'right', fontSize: AXIS_FONT_SIZE },
});
