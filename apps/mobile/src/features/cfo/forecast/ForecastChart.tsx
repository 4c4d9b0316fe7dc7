import type { Forecast } from '@workforce/domain/cfo/forecast/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { AppText } from '../../../ui/AppText';
import { spacing, useAppTheme } from '../../../ui/theme';
import { BalanceChart } from '../BalanceChart';
import { Y_LABEL_WIDTH } from '../chart/Plot';
import { useDisplayCurrency } from '../displayCurrency';

const MARKER_SIZE = 10;

/** The projected balance, with a marker under each payday. */
export function ForecastChart({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatAmount } = useDisplayCurrency();
  const { balances, paydays, firstNegativeBalance, lowestBalance } = forecast;
  const marker = <Icon source="triangle" size={MARKER_SIZE} color={colors.primary} />;

  return (
    <View>
      <BalanceChart
        points={balances}
        formatAmount={formatAmount}
        initialDate={(firstNegativeBalance ?? lowestBalance).date}
        renderDetail={({ date }) => (
          <AppText variant="secondary">
            {t(paydays.includes(date) ? 'forecast.afterPayroll' : 'forecast.projectedBalance')}
          </AppText>
        )}
      />
      <View aria-hidden style={styles.markers}>
        {balances.map(
          ({ date }, index) =>
            paydays.includes(date) && (
              <View
                key={date}
                style={[styles.marker, { left: `${(100 * index) / (balances.length - 1)}%` }]}
              >
                {marker}
              </View>
            ),
        )}
      </View>
      <View aria-hidden style={styles.legend}>
        {marker}
        <AppText variant="caption">{t('forecast.payday')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  markers: {
    height: MARKER_SIZE,
    marginTop: -spacing.md,
    marginLeft: Y_LABEL_WIDTH,
    marginRight: spacing.lg,
  },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
