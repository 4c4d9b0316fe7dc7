import { getUnsignedAmount, isCharge } from '@workforce/domain/treasury/statements/lineAmounts';
import { paymentMatchSchema } from '@workforce/domain/treasury/statements/matchSchemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { TextField } from '../../../../ui/form/TextField';
import { Section } from '../../../../ui/layout/Section';
import { useHasAccess } from '../../../companies/companyContext';
import { useListedAccount } from '../../accounts/queries';
import { AllocationsField } from '../../allocations/AllocationsField';
import { UnappliedNotice } from '../../allocations/UnappliedNotice';
import { getRateUsage } from '../../conversion';
import { CounterpartyField } from '../../forms/CounterpartyField';
import { ExchangeRateField } from '../../forms/ExchangeRateField';
import { getPaymentCurrencies, reallocateByDueDate, usePaymentForm } from '../../forms/paymentForm';
import { LineSummary } from './LineSummary';
import { useConfirmLine } from './queries';

const paymentSchema = paymentMatchSchema.omit({ kind: true });

/** Records a line as a receipt or withdrawal. The line fixes its account, amount and date. */
export function LinePaymentScreen({
  route,
  navigation,
}: ScreenProps<'StatementLinePayment'>): ReactNode {
  const { line, currency } = route.params;
  const { bankAccountId } = line;
  const { t } = useTranslation();
  const confirmLine = useConfirmLine(line.id);
  const account = useListedAccount(bankAccountId);
  const form = usePaymentForm(paymentSchema, { bankAccountId });
  const [allocations, exchangeRate] = useWatch({
    control: form.control,
    name: ['allocations', 'exchangeRate'],
  });
  const kind = isCharge(line) ? 'withdrawal' : 'receipt';
  const amount = getUnsignedAmount(line);
  const currencies = getPaymentCurrencies(allocations, account);
  const rateUsage = getRateUsage(currencies);

  return (
    <FormScreen
      title={t(`treasury.transactions.kinds.${kind}`)}
      form={form}
      submitLabel={t('statements.confirm')}
      isReadOnly={!useHasAccess({ treasury: 'write' })}
      onSubmit={async (payment) => {
        await confirmLine.mutateAsync({ ...payment, kind: 'payment' });
        if (navigation.isFocused()) navigation.popTo('Reconciliation', { bankAccountId });
      }}
    >
      <LineSummary line={line} currency={currency} />
      <AllocationsField
        form={form}
        name="allocations"
        direction={isCharge(line) ? 'received' : 'issued'}
        label={t('treasury.allocations.invoices')}
        hint={t('statements.line.invoicesHint')}
      />
      {rateUsage !== 'unused' && (
        <Section>
          <ExchangeRateField
            form={form}
            name="exchangeRate"
            currencies={currencies}
            hint={t(`treasury.rateHints.${rateUsage}`)}
          />
        </Section>
      )}
      {account && (
        <UnappliedNotice
          payment={{
            amount,
            currency,
            exchangeRate,
            allocations: allocations.map(({ amount, invoice }) => ({
              amount,
              currency: invoice.currency,
            })),
          }}
          shortfallAction={{
            label: t('treasury.allocations.reallocate'),
            onPress: async () =>
              form.setValue(
                'allocations',
                reallocateByDueDate({ ...form.getValues(), amount }, account),
              ),
          }}
        />
      )}
      <Section>
        <CounterpartyField
          form={form}
          name="counterpartyName"
          label={t(`statements.line.counterparty.${kind}`)}
        />
        <TextField form={form} name="description" label={t('treasury.description')} />
      </Section>
    </FormScreen>
  );
}
