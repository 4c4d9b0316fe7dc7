import {
  disbursementPaymentSchema,
  type DisbursementPayment,
} from '@workforce/domain/treasury/disbursementSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { useListedAccount } from '../accounts/queries';
import { createFormSchema } from '../forms/createFormSchema';
import { FeeField } from '../forms/FeeField';
import { OperationDateField } from '../forms/OperationDateField';
import { useOperationConfirmation } from '../operations/useOperationConfirmation';
import { DisbursementOverview } from './DisbursementOverview';
import { usePayDisbursement } from './queries';

const paymentFormSchema = createFormSchema<Required<DisbursementPayment>, DisbursementPayment>(
  disbursementPaymentSchema,
);

export function PayDisbursementScreen({ route }: ScreenProps<'PayDisbursement'>): ReactNode {
  const { disbursement } = route.params;
  const { t } = useTranslation();
  const payDisbursement = usePayDisbursement(disbursement.id);
  const account = useListedAccount(disbursement.bankAccountId);
  const getConfirmation = useOperationConfirmation('disbursement', account);
  const form = useZodForm(paymentFormSchema, { date: useToday(), fee: '' });

  return (
    <FormScreen
      title={t('treasury.disbursements.paymentTitle')}
      form={form}
      submitLabel={t('treasury.operations.disbursement.submit')}
      isReadOnly={!useHasAccess({ treasury: 'write' })}
      getConfirmation={({ fee }) => getConfirmation({ amount: disbursement.amount, fee })}
      onSubmit={(payment) => payDisbursement.mutateAsync(payment)}
    >
      <DisbursementOverview disbursement={disbursement} />
      <Section footnote={t('treasury.disbursements.paymentHint')}>
        <OperationDateField form={form} name="date" accounts={[account]} />
        <FeeField form={form} name="fee" unit={disbursement.currency} />
      </Section>
    </FormScreen>
  );
}
