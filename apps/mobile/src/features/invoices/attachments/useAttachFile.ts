import type { AttachmentFormat } from '@workforce/domain/invoices/attachments/schemas';
import type { InvoiceSummary } from '@workforce/domain/invoices/schemas';
import { useStartUpload } from '../../files/uploadContext';
import type { UploadSource } from '../../files/uploadSource';
import { getAttachmentRecord } from './attachmentRecord';
import { useSetExpectedFile } from './queries';

type AttachFile = (
  invoice: InvoiceSummary,
  format: AttachmentFormat,
  file: UploadSource,
) => Promise<void>;

/**
 * Resolves once the upload has started. The server expects the file from then on, so a failed upload
 * leaves it missing for everyone. A file that the server rejects was the wrong one, and is not missing.
 */
export function useAttachFile(): AttachFile {
  const setExpectedFile = useSetExpectedFile();
  const startUpload = useStartUpload();
  return async (invoice, format, file) => {
    const { id } = invoice;
    await setExpectedFile.mutateAsync({ id, format, isExpected: true });
    startUpload(getAttachmentRecord(invoice, format), file, () =>
      setExpectedFile.mutate({ id, format, isExpected: false }),
    );
  };
}
