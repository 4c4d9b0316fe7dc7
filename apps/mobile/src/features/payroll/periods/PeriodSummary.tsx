import { useNavigation } from '@react-navigation/native';
import { getPeriodLength } from '@workforce/domain/payroll/frequency';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { itemTotalNames } from '@workforce/domain/payroll/periodTotals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';
import { spacing } from '../../../ui/theme';
import { AmountRow } from '../lines/AmountRow';
import { usePayGroupName } from '../payGroups/usePayGroupOptions';
import { PeriodStatusChip } from './PeriodStatusChip';
import { usePeriodSchedule } from './usePeriodSchedule';

const [, ...deductionTotalNames] = itemTotalNames;

export function PeriodSummary({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { id: periodId, lineCount } = period;
  const groupName = usePayGroupName(period.payGroupId);
  const schedule = usePeriodSchedule(period);
  const frequency = t(`payroll.periods.frequencies.${getPeriodLength(period).frequency}`);
  const hasTotals = period.status !== 'draft';
  const openTotals = (): void => navigation.navigate('PayrollPeriodTotals', { periodId });

  return (
    <Section>
      <AmountGroup>
        <View style={styles.heading}>
          <AppText variant="secondary" style={styles.label}>
            {hasTotals
              ? t('payroll.periods.netTotal', { count: lineCount, lineCount: formatNumber(lineCount) })
              : t('payroll.periods.notCalculated')}
          </AppText>
          <PeriodStatusChip status={period.status} />
        </View>
        {hasTotals && <MoneyText variant="figure" amount={period.netTotal} />}
        {period.kind === 'ordinary' && (
          <AppText variant="secondary">{groupName ? `${groupName} · ${frequency}` : frequency}</AppText>
        )}
        <AppText variant="secondary">{schedule}</AppText>
      </AmountGroup>
      {hasTotals && (
        <AmountRow label={t('payroll.periods.totals.gross')} amount={period.grossTotal} onPress={openTotals}>
          {deductionTotalNames.map((name) => (
            <AmountLine key={name} variant="secondary" label={t(`payroll.periods.totals.${name}`)} amount={period[`${name}Total`]} />
          ))}
        </AmountRow>
      )}
      {hasTotals && (
        <AmountRow label={t('payroll.periods.totals.employerCost')} amount={period.employerCostTotal} onPress={() => navigation.navigate('EmployerCost', { period })} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
