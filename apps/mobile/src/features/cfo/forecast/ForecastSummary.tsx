import type { Forecast } from '@workforce/domain/cfo/forecast/schemas';
import { negateAmount } from '@workforce/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Notice } from '../../../ui/Notice';
import type { StatusStyle } from '../../../ui/StatusChip';
import { spacing, useAppTheme } from '../../../ui/theme';

interface ForecastSummaryProps {
  forecast: Forecast;
  formatAmount: (mxnAmount: string) => string;
}

function useResultDescription({
  forecast,
  formatAmount,
}: ForecastSummaryProps): StatusStyle & { title: string; detail: string } {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const {
    missingInputs,
    firstNegativeBalance,
    lowestBalance,
    companyShortfalls,
    unconvertedCount,
  } = forecast;
  const lowest = t('forecast.lowest', {
    amount: formatAmount(lowestBalance.amount),
    date: formatDay(lowestBalance.date),
  });

  if (missingInputs.length > 0) {
    const detail = missingInputs.map((name) => t(`forecast.missing.${name}`)).join(' ');
    return { tone: 'neutral', icon: 'help-circle-outline', title: t('forecast.unknown'), detail };
  }
  if (firstNegativeBalance) {
    const { date, amount } = firstNegativeBalance;
    const shortfall = t('forecast.shortfall', { amount: formatAmount(negateAmount(amount)) });
    return {
      tone: 'critical',
      icon: 'alert-circle-outline',
      title: t('forecast.no', { date: formatDay(date) }),
      detail: date === lowestBalance.date ? shortfall : `${shortfall} ${lowest}`,
    };
  }

  const date = formatDay(forecast.end);
  const qualified = { tone: 'warning', icon: 'alert-outline', detail: lowest } as const;
  if (unconvertedCount > 0) return { ...qualified, title: t('forecast.incomplete') };
  if (companyShortfalls.length > 0) return { ...qualified, title: t('forecast.yesAsGroup') };
  return {
    tone: 'success',
    icon: 'check-circle-outline',
    title: t('forecast.yes', { date }),
    detail: lowest,
  };
}

/** Whether the balance stays at zero or more, and what qualifies that result. */
export function ForecastSummary(props: ForecastSummaryProps): ReactNode {
  const { forecast, formatAmount } = props;
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const { formatDay } = useFormatter();
  const { tone, icon, title, detail } = useResultDescription(props);
  const shortfalls = forecast.missingInputs.length > 0 ? [] : forecast.companyShortfalls;

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Icon source={icon} size={26} color={tones[tone].foreground} />
        <AppText variant="title" tone={tone} style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="secondary">{detail}</AppText>
      {shortfalls.map(({ companyId, companyName, date, amount }) => (
        <Notice
          key={companyId}
          tone="warning"
          message={t('forecast.companyShortfall', {
            companyName,
            date: formatDay(date),
            amount: formatAmount(negateAmount(amount)),
          })}
        />
      ))}
      {forecast.unconvertedCount > 0 && (
        <Notice
          tone="warning"
          message={t('forecast.unconverted', { count: forecast.unconvertedCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.lg },
  heading: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
