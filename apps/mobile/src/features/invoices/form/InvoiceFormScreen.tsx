import { findFieldLock } from '@workforce/domain/invoices/editing';
import type { InvoiceFields } from '@workforce/domain/invoices/inputSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { InvoiceAmounts } from '../InvoiceAmounts';
import { AmountFields } from './AmountFields';
import { CounterpartyFields } from './CounterpartyFields';
import { CurrencyFields } from './CurrencyFields';
import { DocumentFields } from './DocumentFields';
import { FileFields } from './FileFields';
import { FormNotice } from './FormNotice';
import { invoiceFormSchema, type AttachedXml, type InvoiceFormValues } from './formSchema';
import { getInitialValues, mapInvoiceToValues } from './formValues';
import { useSaveInvoice } from './useSaveInvoice';

/** A credit note reduces only an invoice that has the same values. */
const creditedFields = ['direction', 'counterpartyName', 'counterpartyRfc', 'currency'];

export function InvoiceFormScreen({ route, navigation }: ScreenProps<'InvoiceForm'>): ReactNode {
  const { invoice, creditedInvoice } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ invoices: 'write' });
  const form = useZodForm(invoiceFormSchema, getInitialValues(route.params, useToday()));
  const [xml, setXml] = useState<AttachedXml>();
  const saveInvoice = useSaveInvoice(route.params, xml);
  const newType = xml?.preview.type ?? (creditedInvoice ? 'creditNote' : 'invoice');
  const type = invoice?.type ?? newType;

  function findLockSource(field: keyof InvoiceFields): InvoiceFields | undefined {
    if (invoice) return findFieldLock(invoice, field) ? invoice : undefined;
    if (xml) return xml.preview.isFromStampedXml ? xml.preview : undefined;
    return creditedFields.includes(field) ? creditedInvoice : undefined;
  }

  function changeXml(newXml: AttachedXml | undefined): void {
    const values = newXml ? mapInvoiceToValues(newXml.preview) : xml?.replacedValues;
    form.reset({ ...values, pdf: form.getValues('pdf') }, { keepDefaultValues: true });
    setXml(newXml);
  }

  async function submitValues(values: InvoiceFormValues): Promise<void> {
    const { id } = await saveInvoice(values);
    if (!invoice && navigation.isFocused()) navigation.replace('Invoice', { invoiceId: id });
  }

  const groupProps = { form, findLockSource };
  const lockedAmounts = findLockSource('total');
  return (
    <FormScreen
      title={t(invoice ? `invoices.form.editTitles.${type}` : `invoices.form.newTitles.${newType}`)}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={submitValues}
    >
      {!invoice && <FileFields form={form} xml={xml} onXmlChange={changeXml} />}
      <FormNotice {...route.params} preview={xml?.preview} />
      <CounterpartyFields {...groupProps} />
      <DocumentFields
        {...groupProps}
        type={type}
        canBeDraft={!invoice || invoice.status === 'draft'}
      />
      {type !== 'paymentComplement' && (
        <>
          <CurrencyFields {...groupProps} />
          {lockedAmounts ? (
            <Section>
              <InvoiceAmounts invoice={lockedAmounts} />
            </Section>
          ) : (
            <AmountFields key={xml?.id} form={form} />
          )}
        </>
      )}
    </FormScreen>
  );
}
