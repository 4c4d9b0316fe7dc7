import type { LocalDate } from '@workforce/domain/calendar';
import { Decimal, serializeMoney } from '@workforce/domain/money';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { AmountRow } from './AmountRow';
import { ChartSlider } from './chart/ChartSlider';
import { useDisplayCurrency } from './displayCurrency';

export interface BalancePoint {
  date: LocalDate;
  /** In MXN. The y axis follows the dashboard's currency toggle. */
  amount: string;
}

interface BalanceChartProps<Point extends BalancePoint> {
  /** One for each day, in order. */
  points: Point[];
  formatAmount: (mxnAmount: string) => string;
  /** The readout's day until the user touches the chart. The last one by default. */
  initialDate?: LocalDate;
  /** Shown in the readout, under the date. */
  renderDetail?: (point: Point) => ReactNode;
  /** Makes the readout a button that opens its day. */
  onSelect?: (point: Point) => void;
}

/** A daily balance as a line, under a readout of the day that the user touches. */
export function BalanceChart<Point extends BalancePoint>({
  points,
  formatAmount,
  initialDate,
  renderDetail,
  onSelect,
}: BalanceChartProps<Point>): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatWeekdayDate } = useFormatter();
  const { convertFromMxn } = useDisplayCurrency();
  const [touchedDate, setTouchedDate] = useState<LocalDate>();
  const values = useMemo(
    () => points.map(({ amount }) => Number(convertFromMxn(amount))),
    [points, convertFromMxn],
  );

  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) return null;

  const point = points.find(({ date }) => date === (touchedDate ?? initialDate)) ?? lastPoint;
  const amounts = points.map(({ amount }) => amount);
  const summary = t('cfo.chart.summary', {
    dates: formatDateRange(firstPoint.date, lastPoint.date),
    first: formatAmount(firstPoint.amount),
    last: formatAmount(lastPoint.amount),
    lowest: formatAmount(serializeMoney(Decimal.min(...amounts))),
    highest: formatAmount(serializeMoney(Decimal.max(...amounts))),
  });

  return (
    <View>
      <AmountRow
        title={formatWeekdayDate(point.date)}
        formattedAmount={formatAmount(point.amount)}
        amountTone={point.amount.startsWith('-') ? 'critical' : undefined}
        onPress={onSelect && (() => onSelect(point))}
      >
        {renderDetail?.(point)}
      </AmountRow>
      <ChartSlider
        dates={points.map(({ date }) => date)}
        values={values}
        selectedIndex={points.indexOf(point)}
        label={summary}
        valueText={`${formatWeekdayDate(point.date)}: ${formatAmount(point.amount)}`}
        onChange={(index) => setTouchedDate(points[index]?.date)}
      />
    </View>
  );
}
