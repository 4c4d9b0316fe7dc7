import type { ManualConcept, Recurrence } from '@workforce/domain/payroll/entries/conceptRules';
import { listAllowedFields } from '@workforce/domain/payroll/entries/terms';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../../ui/form/TextField';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import type { EntryForm } from './entryForm';

interface AmountFieldsProps {
  form: EntryForm;
  concept: ManualConcept;
  recurrence: Recurrence;
}

const rateNames = ['amount', 'percent', 'installmentCount'] as const;
type RateName = (typeof rateNames)[number];

function getAmountLabel({
  concept,
  recurrence,
}: AmountFieldsProps): 'amount' | 'installment' | 'dailyAmount' | 'periodAmount' {
  if (recurrence === 'once') return 'amount';
  if (recurrence === 'installments') return 'installment';
  return concept === 'dailyAllowance' ? 'dailyAmount' : 'periodAmount';
}

/** The amount, or what the concept allows in its place. It needs a new `key` for each kind of entry. */
export function AmountFields(props: AmountFieldsProps): ReactNode {
  const { form, concept, recurrence } = props;
  const { t } = useTranslation();
  const alternative = listAllowedFields(concept, recurrence).find(
    (name) => name === 'percent' || name === 'installmentCount',
  );
  const [rateName, setRateName] = useState<RateName>(() => {
    const { amount, percent } = form.getValues();
    if (percent) return 'percent';
    return alternative === 'installmentCount' && !amount ? alternative : 'amount';
  });
  const otherName = rateName === 'amount' ? alternative : 'amount';

  function switchRate(name: RateName): void {
    form.clearErrors();
    setRateName(name);
  }

  // An empty field fails its own rule, so the error shows at the field that is in view.
  useEffect(() => {
    for (const name of rateNames)
      form.setValue(name, name === rateName ? (form.getValues(name) ?? '') : null);
  }, [form, rateName]);

  const moneyProps = { form, kind: 'decimal', unit: 'MXN' } as const;
  return (
    <Section>
      {recurrence === 'installments' && (
        <TextField
          {...moneyProps}
          name="totalAmount"
          label={t('payrollEntries.form.totalAmount')}
        />
      )}
      {rateName === 'amount' && (
        <TextField
          {...moneyProps}
          name="amount"
          label={t(`payrollEntries.form.${getAmountLabel(props)}`)}
        />
      )}
      {rateName === 'percent' && (
        <TextField
          {...moneyProps}
          name="percent"
          unit="%"
          label={t('payrollEntries.form.percent')}
          hint={t(`payrollEntries.form.${concept === 'alimony' ? 'ofNetEarnings' : 'ofWage'}`)}
        />
      )}
      {rateName === 'installmentCount' && (
        <TextField
          form={form}
          name="installmentCount"
          kind="integer"
          label={t('payrollEntries.form.installmentCount')}
        />
      )}
      {otherName && (
        <Row
          tone="info"
          title={t(`payrollEntries.form.switchTo.${otherName}`)}
          onPress={() => switchRate(otherName)}
        />
      )}
    </Section>
  );
}
