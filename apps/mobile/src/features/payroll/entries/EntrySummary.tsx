import { planInstallments } from '@workforce/domain/payroll/entries/installments';
import type { PayrollEntry } from '@workforce/domain/payroll/entries/schemas';
import { getItemKind } from '@workforce/domain/payroll/items/concepts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { spacing } from '../../../ui/theme';
import { EntryStateChip } from './EntryStateChip';
import { useEntryFormatter } from './useEntryFormatter';

export function EntrySummary({ entry }: { entry: PayrollEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { formatRate, formatSchedule } = useEntryFormatter();
  const { concept, recurrence, state, amount, balance, paidAmount, description } = entry;

  const isOwed = balance !== null && state !== 'paidOff';
  const isStarted = Number(paidAmount) > 0;
  const showsBalance = isOwed && (recurrence === 'installments' || isStarted);
  const paidLabel = t(
    `payrollEntries.${getItemKind(concept) === 'deduction' ? 'deducted' : 'paid'}`,
  );
  return (
    <Section>
      <View style={styles.card}>
        <EntryStateChip state={state} />
        {showsBalance && <AppText variant="label">{t('payrollEntries.balance')}</AppText>}
        <AppText variant="figure">
          {showsBalance ? formatMoney(balance) : formatRate(entry)}
        </AppText>
        <AppText variant="secondary">{formatSchedule(entry)}</AppText>
        {description && <AppText>{description}</AppText>}
      </View>
      {isOwed && recurrence === 'installments' && amount && (
        <Row
          title={t('payrollEntries.form.installment')}
          subtitle={t('payrollEntries.installmentsLeft', {
            count: planInstallments(balance, amount).count,
          })}
          value={formatMoney(amount)}
        />
      )}
      {isStarted && <Row title={paidLabel} value={formatMoney(paidAmount)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: spacing.xs, padding: spacing.lg },
});
