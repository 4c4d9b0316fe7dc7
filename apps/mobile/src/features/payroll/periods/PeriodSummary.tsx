import { useNavigation } from '@react-navigation/native';
import { getPeriodLength } from '@workforce/domain/payroll/frequency';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { itemTotalNames, type ItemTotalName } from '@workforce/domain/payroll/periodTotals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountGroup } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';
import { spacing } from '../../../ui/theme';
import { AmountRow } from '../lines/AmountRow';
import { usePayGroupName } from '../payGroups/usePayGroupOptions';
import { PeriodStatusChip } from './PeriodStatusChip';
import { usePeriodSchedule } from './usePeriodSchedule';

function PeriodHeading({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { lineCount } = period;
  const groupName = usePayGroupName(period.payGroupId);
  const schedule = usePeriodSchedule(period);
  const frequency = t(`payroll.periods.frequencies.${getPeriodLength(period).frequency}`);
  const hasTotals = period.status !== 'draft';

  return (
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
      {period.kind === 'ordinary' && (
        <AppText variant="secondary">
          {groupName ? `${groupName} · ${frequency}` : frequency}
        </AppText>
      )}
      <AppText variant="secondary">{schedule}</AppText>
    </AmountGroup>
  );
}

/** Each total opens the concepts or lines that it is the sum of. A deduction of zero has no row. */
export function PeriodSummary({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const periodId = period.id;

  if (period.status === 'draft') {
    return (
      <Section>
        <PeriodHeading period={period} />
      </Section>
    );
  }

  function openTotal(name: ItemTotalName): void {
    if (name === 'gross' || name === 'otherDeductions') {
      navigation.navigate('PayrollPeriodTotals', { periodId, totalName: name });
    } else navigation.navigate('PayrollConceptLines', { periodId, concept: name });
  }

  return (
    <Section>
      <TouchableRipple
        role="button"
        onPress={() => navigation.navigate('PayrollPeriodTotals', { periodId })}
      >
        <PeriodHeading period={period} />
      </TouchableRipple>
      {itemTotalNames
        .filter((name) => name === 'gross' || Number(period[`${name}Total`]) > 0)
        .map((name) => (
          <AmountRow
            key={name}
            label={t(`payroll.lines.amounts.${name}`)}
            amount={period[`${name}Total`]}
            onPress={() => openTotal(name)}
          />
        ))}
      <AmountRow
        label={t('payroll.periods.totals.employerCost')}
        amount={period.employerCostTotal}
        onPress={() => navigation.navigate('EmployerCost', { period })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
