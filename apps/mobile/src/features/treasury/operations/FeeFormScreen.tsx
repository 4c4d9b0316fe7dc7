import { newFeeSchema, type NewFee } from '@workforce/domain/treasury/transactionSchemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { AccountField } from '../accounts/AccountField';
import { MissingAccountNotice } from '../accounts/MissingAccountNotice';
import { useListedAccount } from '../accounts/queries';
import { createFormSchema } from '../forms/createFormSchema';
import { OperationDateField } from '../forms/OperationDateField';
import { useRecordFee } from './queries';
import { useOperationConfirmation } from './useOperationConfirmation';

type FeeValues = Record<Exclude<keyof NewFee, 'id'>, string>;

const feeFormSchema = createFormSchema<FeeValues, NewFee>(newFeeSchema);

export function FeeFormScreen({ route }: ScreenProps<'FeeForm'>): ReactNode {
  const { t } = useTranslation();
  const id = useNewRecordId();
  const recordFee = useRecordFee();
  const form = useZodForm(feeFormSchema, {
    bankAccountId: route.params.bankAccountId ?? '',
    amount: '',
    date: useToday(),
    description: '',
  });
  const account = useListedAccount(useWatch({ control: form.control, name: 'bankAccountId' }));

  return (
    <FormScreen
      title={t('treasury.operations.fee.title')}
      form={form}
      submitLabel={t('treasury.operations.fee.submit')}
      isReadOnly={!useHasAccess({ treasury: 'write' })}
      getConfirmation={useOperationConfirmation('fee', account)}
      onSubmit={(fee) => recordFee.mutateAsync({ ...fee, id })}
    >
      <MissingAccountNotice />
      <Section>
        <AccountField form={form} name="bankAccountId" label={t('treasury.accounts.account')} />
        <TextField
          form={form}
          name="amount"
          kind="decimal"
          label={t('treasury.amount')}
          hint={t('treasury.operations.fee.amountHint')}
          unit={account?.currency}
        />
        <OperationDateField form={form} name="date" accounts={[account]} />
        <TextField form={form} name="description" label={t('treasury.description')} />
      </Section>
    </FormScreen>
  );
}
