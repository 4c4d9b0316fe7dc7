import {
  DEFAULT_PAYMENT_TERM_DAYS,
  newCounterpartySchema,
  type NewCounterparty,
} from '@workforce/domain/invoices/counterparties/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import type { ScreenProps } from '../../../navigation/screenParams';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { FormScreen } from '../../../ui/form/FormScreen';
import { IdentifierField } from '../../../ui/form/IdentifierField';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useChangePaymentTerms, useCreateCounterparty } from './queries';

export function CounterpartyFormScreen({ route }: ScreenProps<'CounterpartyForm'>): ReactNode {
  const { direction, counterparty } = route.params;
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const canWrite = useHasAccess({ invoices: 'write' });
  const id = useNewRecordId();
  const createCounterparty = useCreateCounterparty();
  const changePaymentTerms = useChangePaymentTerms();
  const form = useZodForm(
    newCounterpartySchema,
    counterparty ?? {
      id,
      direction,
      name: '',
      rfc: '',
      paymentTermDays: DEFAULT_PAYMENT_TERM_DAYS,
    },
  );

  async function saveCounterparty(values: NewCounterparty): Promise<void> {
    if (!counterparty) {
      await createCounterparty.mutateAsync(values);
      return;
    }
    const { movedInvoiceCount: count } = await changePaymentTerms.mutateAsync({
      ...values,
      id: counterparty.id,
    });
    if (count > 0) showMessage(t('invoices.counterparties.moved', { count }));
  }

  return (
    <FormScreen
      title={t(
        counterparty ? 'invoices.counterparties.terms' : `invoices.counterparties.${direction}.new`,
      )}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={saveCounterparty}
    >
      {counterparty ? (
        <Section>
          <Row title={counterparty.name} subtitle={counterparty.rfc} />
        </Section>
      ) : (
        <Section>
          <TextField
            form={form}
            name="name"
            kind="name"
            label={t('invoices.fields.counterpartyName')}
          />
          <IdentifierField
            form={form}
            name="rfc"
            kind="rfc"
            label={t('invoices.fields.counterpartyRfc')}
          />
        </Section>
      )}
      <Section footnote={counterparty && t('invoices.counterparties.changeHint')}>
        <TextField
          form={form}
          name="paymentTermDays"
          kind="integer"
          label={t('invoices.counterparties.dayCount')}
          hint={t('invoices.counterparties.dayCountHint')}
        />
      </Section>
    </FormScreen>
  );
}
