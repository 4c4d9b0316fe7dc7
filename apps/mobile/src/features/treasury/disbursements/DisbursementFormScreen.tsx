import {
  newDisbursementSchema,
  type NewDisbursement,
  type PayrollPayable,
} from '@workforce/domain/treasury/disbursementSchemas';
import { describeIssue } from '@workforce/domain/validation';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/layout/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useHasAccess } from '../../companies/companyContext';
import { MissingAccountNotice } from '../accounts/MissingAccountNotice';
import { AllocationsField } from '../allocations/AllocationsField';
import { CounterpartyField } from '../forms/CounterpartyField';
import { usePaymentForm } from '../forms/paymentForm';
import { PaymentSection } from '../forms/PaymentSection';
import { PayrollPeriodField } from './PayrollPeriodField';
import { useRequestDisbursement } from './queries';

const purposes = ['invoices', 'payroll', 'other'] as const;
type Purpose = (typeof purposes)[number];

/** A request that lacks the link that it was meant to have would leave its invoices or period open. */
const schemasByPurpose = {
  invoices: newDisbursementSchema.refine(
    ({ allocations }) => allocations.length > 0,
    describeIssue('INVOICES_REQUIRED', 'must not be empty', { path: ['allocations'] }),
  ),
  payroll: newDisbursementSchema.refine(
    ({ payrollPeriodId }) => payrollPeriodId,
    describeIssue('REQUIRED', 'is required', { path: ['payrollPeriodId'] }),
  ),
  other: newDisbursementSchema,
};

export function DisbursementFormScreen(props: ScreenProps<'DisbursementForm'>): ReactNode {
  const { route, navigation } = props;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const disbursementId = useNewRecordId();
  const requestDisbursement = useRequestDisbursement();
  const [purpose, setPurpose] = useState<Purpose>('invoices');
  const [period, setPeriod] = useState<PayrollPayable>();
  const form = usePaymentForm(schemasByPurpose[purpose], route.params);
  const { errors } = useFormState({ control: form.control, name: 'payrollPeriodId' });

  function selectPeriod(newPeriod: PayrollPayable | undefined): void {
    setPeriod(newPeriod);
    form.setValue('payrollPeriodId', newPeriod?.id ?? '', { shouldDirty: true });
    form.clearErrors();
  }

  function selectPurpose(newPurpose: Purpose): void {
    if (newPurpose === purpose) return;
    setPurpose(newPurpose);
    form.setValue('allocations', []);
    selectPeriod(undefined);
  }

  async function sendRequest(fields: NewDisbursement): Promise<void> {
    await requestDisbursement.mutateAsync({ ...fields, id: disbursementId });
    if (navigation.isFocused()) navigation.replace('Disbursement', { disbursementId });
  }

  return (
    <FormScreen
      title={t('treasury.disbursements.new')}
      form={form}
      submitLabel={t('treasury.disbursements.request')}
      isReadOnly={!useHasAccess({ treasury: 'write' })}
      onSubmit={sendRequest}
    >
      <MissingAccountNotice />
      <SegmentedControl
        options={purposes.map((value) => ({
          value,
          label: t(`treasury.disbursements.purposes.${value}`),
        }))}
        value={purpose}
        onChange={selectPurpose}
      />
      {purpose === 'invoices' && (
        <AllocationsField
          form={form}
          name="allocations"
          direction="received"
          label={t('treasury.disbursements.invoices')}
        />
      )}
      {purpose === 'payroll' && (
        <Section>
          <PayrollPeriodField
            period={period}
            error={errors.payrollPeriodId?.message}
            onChange={selectPeriod}
          />
        </Section>
      )}
      <PaymentSection
        form={form}
        accountLabel={t('treasury.sourceAccount')}
        suggestedAmount={period?.payableAmount}
      />
      <Section>
        <CounterpartyField
          form={form}
          name="payee"
          label={t('treasury.disbursements.payee')}
          suggestedName={
            period &&
            t('treasury.disbursements.payrollPayee', {
              dates: formatDateRange(period.start, period.end),
            })
          }
        />
        <TextField form={form} name="description" label={t('treasury.description')} />
      </Section>
    </FormScreen>
  );
}
