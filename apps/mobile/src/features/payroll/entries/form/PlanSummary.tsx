import { Decimal, serializeMoney } from '@workforce/domain/money';
import { planInstallments } from '@workforce/domain/payroll/entries/installments';
import { entryFieldsSchema, resolveTerms } from '@workforce/domain/payroll/entries/terms';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../../i18n/useFormatter';
import { AppText } from '../../../../ui/AppText';
import type { EntryForm } from './entryForm';

/** The installments that the typed values give, or their sum over many employees. */
export function PlanSummary({
  form,
  paidAmount,
}: {
  form: EntryForm;
  paidAmount: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const values = useWatch({ control: form.control });
  const { data: fields } = entryFieldsSchema.safeParse(values);
  const { amount, totalAmount } = fields ? resolveTerms(fields, paidAmount) : {};
  if (!fields || !amount) return null;

  const balance = new Decimal(totalAmount ?? 0).minus(paidAmount);
  const employeeCount = values.employeeIds?.length ?? 0;
  let text;
  if (fields.recurrence === 'installments' && balance.gt(0)) {
    const { count, lastAmount } = planInstallments(balance, amount);
    const isEven = lastAmount === amount || count === 1;
    text = t(`payrollEntries.form.${isEven ? 'evenPlan' : 'unevenPlan'}`, {
      count: isEven ? count : count - 1,
      amount: formatMoney(count === 1 ? lastAmount : amount),
      lastAmount: formatMoney(lastAmount),
    });
  } else if (employeeCount > 1) {
    const total = formatMoney(serializeMoney(new Decimal(amount).times(employeeCount)));
    text = t('payrollEntries.form.batchTotal', {
      employeeCount,
      amount: formatMoney(amount),
      total,
    });
  }
  return (
    text && (
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
