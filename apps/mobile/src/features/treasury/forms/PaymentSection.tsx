import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../ui/form/TextField';
import { useSuggestedValue } from '../../../ui/form/useSuggestedValue';
import { Section } from '../../../ui/layout/Section';
import { AccountField } from '../accounts/AccountField';
import { useListedAccount } from '../accounts/queries';
import { calculateAllocatedAmount } from '../allocations/paymentAmounts';
import { UnappliedNotice } from '../allocations/UnappliedNotice';
import { getRateUsage } from '../conversion';
import { ExchangeRateField } from './ExchangeRateField';
import { getPaymentCurrencies, reallocateByDueDate, type PaymentForm } from './paymentForm';

interface PaymentSectionProps<Output> {
  form: PaymentForm<Output>;
  accountLabel: string;
  /** Fills the amount of a payment without invoices. */
  suggestedAmount?: string;
}

/** The account, rate and amount of a payment. The amount follows the invoices until it is edited. */
export function PaymentSection<Output>(props: PaymentSectionProps<Output>): ReactNode {
  const { form, accountLabel, suggestedAmount = '' } = props;
  const { t } = useTranslation();
  const [bankAccountId, allocations, amount, exchangeRate] = useWatch({
    control: form.control,
    name: ['bankAccountId', 'allocations', 'amount', 'exchangeRate'],
  });
  const account = useListedAccount(bankAccountId);
  const currencies = getPaymentCurrencies(allocations, account);
  const rateUsage = getRateUsage(currencies);
  const payment = {
    amount,
    currency: account?.currency,
    exchangeRate,
    allocations: allocations.map(({ amount, invoice }) => ({ amount, currency: invoice.currency })),
  };
  useSuggestedValue(form, 'amount', calculateAllocatedAmount(payment) ?? suggestedAmount);

  return (
    <>
      <Section>
        <AccountField form={form} name="bankAccountId" label={accountLabel} />
        {rateUsage !== 'unused' && (
          <ExchangeRateField
            form={form}
            name="exchangeRate"
            currencies={currencies}
            hint={t(`treasury.rateHints.${rateUsage}`)}
          />
        )}
        <TextField
          form={form}
          name="amount"
          kind="decimal"
          label={t('treasury.amount')}
          unit={account?.currency}
        />
      </Section>
      {account && (
        <UnappliedNotice
          payment={payment}
          shortfallAction={{
            label: t('treasury.allocations.reallocate'),
            // Async, so that the button shows an error of `allocatePayment`.
            onPress: async () =>
              form.setValue('allocations', reallocateByDueDate(form.getValues(), account)),
          }}
        />
      )}
    </>
  );
}
