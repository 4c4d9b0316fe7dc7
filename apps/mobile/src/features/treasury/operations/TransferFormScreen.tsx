import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import { newTransferSchema, type NewTransfer } from '@workforce/domain/treasury/transactionSchemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { AccountField } from '../accounts/AccountField';
import { MissingAccountNotice } from '../accounts/MissingAccountNotice';
import { useBankAccounts } from '../accounts/queries';
import { createFormSchema } from '../forms/createFormSchema';
import { convertTypedAmount, getRateUsage, type CurrencyPair } from '../conversion';
import { ExchangeRateField } from '../forms/ExchangeRateField';
import { FeeField } from '../forms/FeeField';
import { OperationDateField } from '../forms/OperationDateField';
import { useRecordTransfer } from './queries';
import { useOperationConfirmation } from './useOperationConfirmation';

type TransferValues = Record<Exclude<keyof NewTransfer, 'id'>, string>;

interface TransferSides {
  source: BankAccount | undefined;
  target: BankAccount | undefined;
  currencies: CurrencyPair;
  needsRate: boolean;
}

function getSides(values: Partial<TransferValues>, accounts: BankAccount[] = []): TransferSides {
  const source = accounts.find(({ id }) => id === values.sourceAccountId);
  const target = accounts.find(({ id }) => id === values.targetAccountId);
  const currencies = { from: source?.currency, to: target?.currency };
  return { source, target, currencies, needsRate: getRateUsage(currencies) === 'required' };
}

export function TransferFormScreen({ route }: ScreenProps<'TransferForm'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const id = useNewRecordId();
  const recordTransfer = useRecordTransfer();
  const accounts = useBankAccounts().data;
  const schema = createFormSchema(newTransferSchema, (values: TransferValues) => ({
    exchangeRate: getSides(values, accounts).needsRate ? values.exchangeRate : undefined,
  }));
  const form = useZodForm(schema, {
    sourceAccountId: route.params.bankAccountId ?? '',
    targetAccountId: '',
    amount: '',
    exchangeRate: '',
    date: useToday(),
    fee: '',
    description: '',
  });
  const { amount = '', exchangeRate = '', ...values } = useWatch({ control: form.control });
  const { source, target, currencies, needsRate } = getSides(values, accounts);
  const receivedAmount = convertTypedAmount(amount, exchangeRate, currencies);

  return (
    <FormScreen
      title={t('treasury.operations.transfer.title')}
      form={form}
      submitLabel={t('treasury.operations.transfer.submit')}
      isReadOnly={!useHasAccess({ treasury: 'write' })}
      getConfirmation={useOperationConfirmation('transfer', source)}
      onSubmit={(transfer) => recordTransfer.mutateAsync({ ...transfer, id })}
    >
      <MissingAccountNotice requiredCount={2} />
      <Section>
        <AccountField form={form} name="sourceAccountId" label={t('treasury.sourceAccount')} />
        <AccountField
          form={form}
          name="targetAccountId"
          label={t('treasury.targetAccount')}
          sourceAccountId={values.sourceAccountId}
        />
      </Section>
      <Section>
        <TextField
          form={form}
          name="amount"
          kind="decimal"
          label={t('treasury.amount')}
          unit={source?.currency}
        />
        {needsRate && <ExchangeRateField form={form} name="exchangeRate" currencies={currencies} />}
        {needsRate && receivedAmount && (
          <Row
            title={t('treasury.operations.transfer.receivedAmount')}
            value={formatMoney(receivedAmount, target?.currency)}
          />
        )}
      </Section>
      <Section>
        <OperationDateField form={form} name="date" accounts={[source, target]} />
        <FeeField form={form} name="fee" unit={source?.currency} />
        <TextField form={form} name="description" label={t('treasury.description')} />
      </Section>
    </FormScreen>
  );
}
