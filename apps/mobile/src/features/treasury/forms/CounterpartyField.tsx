import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../ui/form/TextField';
import { useSuggestedValue } from '../../../ui/form/useSuggestedValue';
import type { PaymentForm } from './paymentForm';

interface CounterpartyFieldProps<Output> {
  form: PaymentForm<Output>;
  name: 'payee' | 'counterpartyName';
  label: string;
  /** Fills the field in a payment without invoices. */
  suggestedName?: string;
}

/** Who pays or is paid. It follows the first invoice until it is edited. */
export function CounterpartyField<Output>(props: CounterpartyFieldProps<Output>): ReactNode {
  const { form, name, label, suggestedName = '' } = props;
  const { t } = useTranslation();
  const allocations = useWatch({ control: form.control, name: 'allocations' });
  const rfcCount = new Set(allocations.map(({ invoice }) => invoice.counterpartyRfc)).size;
  useSuggestedValue(form, name, allocations[0]?.invoice.counterpartyName ?? suggestedName);
  return (
    <TextField
      form={form}
      name={name}
      kind="name"
      label={label}
      warning={rfcCount > 1 ? t('treasury.allocations.severalRfcs', { rfcCount }) : undefined}
    />
  );
}
