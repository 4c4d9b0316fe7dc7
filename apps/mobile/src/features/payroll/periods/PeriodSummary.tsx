import { getPeriodLength } from '@workforce/domain/payroll/frequency';
import { deductionNames } from '@workforce/domain/payroll/lineSchemas';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';
import { spacing } from '../../../ui/theme';
import { PeriodStatusChip } from './PeriodStatusChip';

const totalNames = ['gross', ...deductionNames] as const;

export function PeriodSummary({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { lineCount } = period;
  const hasTotals = period.status !== 'draft';

  return (
    <Section>
      <AmountGroup>
        <View style={styles.heading}>
          <AppText variant="secondary" style={styles.label}>
            {hasTotals
              ? t('payroll.periods.netTotal', {
                  count: lineCount,
                  lineCount: formatNumber(lineCount),
                })
              : t('payroll.periods.notCalculated')}
          </AppText>
          <PeriodStatusChip status={period.status} />
        </View>
        {hasTotals && <MoneyText variant="figure" amount={period.netTotal} />}
        <AppText variant="secondary">
          {t('payroll.periods.schedule', {
            frequency: t(`payroll.periods.frequencies.${getPeriodLength(period).frequency}`),
            date: formatDate(period.paymentDate),
          })}
        </AppText>
      </AmountGroup>
      {hasTotals && (
        <AmountGroup>
          {totalNames.map((name) => (
            <AmountLine
              key={name}
              variant="secondary"
              label={t(`payroll.lines.amounts.${name}`)}
              amount={period[`${name}Total`]}
            />
          ))}
        </AmountGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
