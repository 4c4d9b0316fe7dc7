import { newReceiptSchema } from '@workforce/domain/treasury/transactionSchemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { MissingAccountNotice } from '../accounts/MissingAccountNotice';
import { useListedAccount } from '../accounts/queries';
import { AllocationsField } from '../allocations/AllocationsField';
import { CounterpartyField } from '../forms/CounterpartyField';
import { FeeField } from '../forms/FeeField';
import { OperationDateField } from '../forms/OperationDateField';
import { usePaymentForm } from '../forms/paymentForm';
import { PaymentSection } from '../forms/PaymentSection';
import { useRecordReceipt } from './queries';
import { useOperationConfirmation } from './useOperationConfirmation';

export function ReceiptFormScreen({ route }: ScreenProps<'ReceiptForm'>): ReactNode {
  const { t } = useTranslation();
  const id = useNewRecordId();
  const recordReceipt = useRecordReceipt();
  const form = usePaymentForm(newReceiptSchema, route.params);
  const account = useListedAccount(useWatch({ control: form.control, name: 'bankAccountId' }));

  return (
    <FormScreen
      title={t('treasury.operations.receipt.title')}
      form={form}
      submitLabel={t('treasury.operations.receipt.submit')}
      isReadOnly={!useHasAccess({ treasury: 'write' })}
      getConfirmation={useOperationConfirmation('receipt', account)}
      onSubmit={(receipt) => recordReceipt.mutateAsync({ ...receipt, id })}
    >
      <MissingAccountNotice />
      <AllocationsField
        form={form}
        name="allocations"
        direction="issued"
        label={t('treasury.operations.receipt.invoices')}
        hint={t('treasury.operations.receipt.invoicesHint')}
      />
      <PaymentSection form={form} accountLabel={t('treasury.targetAccount')} />
      <Section>
        <OperationDateField form={form} name="date" accounts={[account]} />
        <CounterpartyField
          form={form}
          name="counterpartyName"
          label={t('treasury.operations.receipt.payer')}
        />
        <FeeField form={form} name="fee" unit={account?.currency} />
        <TextField form={form} name="description" label={t('treasury.description')} />
      </Section>
    </FormScreen>
  );
}
