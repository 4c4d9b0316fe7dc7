import {
  accountCurrencySchema,
  newBankAccountSchema,
  type NewBankAccount,
} from '@workforce/domain/treasury/accountSchemas';
import { findBankName } from '@workforce/domain/treasury/banks';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { getChangedFields } from '../../../ui/form/getChangedFields';
import { IdentifierField } from '../../../ui/form/IdentifierField';
import { SelectField } from '../../../ui/form/SelectField';
import { TextField } from '../../../ui/form/TextField';
import { useSuggestedValue } from '../../../ui/form/useSuggestedValue';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { useCreateBankAccount, useUpdateBankAccount } from './queries';

export function AccountFormScreen({ route }: ScreenProps<'BankAccountForm'>): ReactNode {
  const { bankAccount: account } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const newAccountId = useNewRecordId();
  const createAccount = useCreateBankAccount();
  const updateAccount = useUpdateBankAccount();
  const form = useZodForm(newBankAccountSchema, {
    clabe: account?.clabe ?? '',
    bank: account?.bank ?? '',
    name: account?.name ?? null,
    currency: account?.currency ?? 'MXN',
    balance: account?.openingBalance ?? '',
    openingDate: account?.openingDate ?? today,
  });
  const [clabe, currency] = useWatch({ control: form.control, name: ['clabe', 'currency'] });
  useSuggestedValue(form, 'bank', findBankName(clabe) ?? '');

  function saveAccount(values: NewBankAccount): Promise<unknown> {
    if (!account) return createAccount.mutateAsync({ ...values, id: newAccountId });

    const { balance: openingBalance, currency, ...fields } = values;
    const changes = getChangedFields(account, { ...fields, openingBalance });
    return updateAccount.mutateAsync({ ...changes, id: account.id });
  }

  return (
    <FormScreen
      title={t(account ? 'treasury.accounts.edit' : 'treasury.accounts.new')}
      form={form}
      isReadOnly={!useHasAccess({ treasury: 'write' })}
      onSubmit={saveAccount}
    >
      <Section>
        <IdentifierField
          form={form}
          name="clabe"
          kind="clabe"
          label={t('treasury.accounts.clabe')}
        />
        <TextField form={form} name="bank" kind="name" label={t('treasury.accounts.bank')} />
        <TextField
          form={form}
          name="name"
          isNullable
          label={t('treasury.accounts.name')}
          hint={t('treasury.accounts.nameHint')}
        />
        {!account && (
          <SelectField
            form={form}
            name="currency"
            label={t('treasury.accounts.currency')}
            hint={t('treasury.accounts.currencyHint')}
            options={accountCurrencySchema.options.map((value) => ({
              value,
              label: t(`treasury.accounts.currencies.${value}`),
            }))}
          />
        )}
      </Section>
      <Section footnote={t('treasury.accounts.openingHint')}>
        <DateField
          form={form}
          name="openingDate"
          label={t('treasury.accounts.openingDate')}
          maximumDate={today}
        />
        <TextField
          form={form}
          name="balance"
          kind="decimal"
          label={t('treasury.transactions.kinds.opening')}
          unit={currency}
        />
      </Section>
    </FormScreen>
  );
}
