import type { InvoiceChanges } from '@workforce/domain/invoices/inputSchemas';
import type { Invoice } from '@workforce/domain/invoices/schemas';
import { useNewRecordId } from '../../../device/hooks';
import type { ScreenParams } from '../../../navigation/screenParams';
import { getChangedFields } from '../../../ui/form/getChangedFields';
import { useAttachFile } from '../attachments/useAttachFile';
import { useCreateInvoice, useUpdateInvoice } from '../queries';
import type { AttachedXml, InvoiceFormValues } from './formSchema';
import { mapValuesToRequest, type InvoiceRequest } from './formValues';
import { useCreateInvoiceFromXml } from './queries';

export function useSaveInvoice(
  { invoice, creditedInvoice }: ScreenParams['InvoiceForm'],
  xml: AttachedXml | undefined,
): (values: InvoiceFormValues) => Promise<Invoice> {
  const newInvoiceId = useNewRecordId();
  const createInvoice = useCreateInvoice();
  const createInvoiceFromXml = useCreateInvoiceFromXml();
  const updateInvoice = useUpdateInvoice();
  const attachFile = useAttachFile();

  function saveNewInvoice(request: InvoiceRequest): Promise<Invoice> {
    if (xml) {
      const { dueDate, description, status } = request;
      const options = { id: xml.id, dueDate, description: description ?? '', status };
      return createInvoiceFromXml.mutateAsync({ ...options, file: xml.file });
    }
    return createInvoice.mutateAsync({
      ...request,
      id: newInvoiceId,
      type: creditedInvoice ? 'creditNote' : 'invoice',
      relatedUuids: creditedInvoice?.uuid ? [creditedInvoice.uuid] : [],
    });
  }

  return async (values) => {
    const request = mapValuesToRequest(values);
    const savedInvoice = invoice ?? (await saveNewInvoice(request));

    // A new invoice has changes too, if the user edited what an unstamped XML filled in.
    const changes: InvoiceChanges = getChangedFields(savedInvoice, request);
    if (savedInvoice.status !== 'draft') delete changes.status;
    // Without a status, the server stamps a draft that gets its uuid.
    else if (changes.uuid) changes.status = request.status;
    if (Object.values(changes).some((value) => value !== undefined)) {
      await updateInvoice.mutateAsync({ ...changes, id: savedInvoice.id });
    }
    if (values.pdf) await attachFile(savedInvoice, 'pdf', values.pdf);
    return savedInvoice;
  };
}
