import { canAttachFile } from '@workforce/domain/invoices/attachments/rules';
import type { AttachmentFormat } from '@workforce/domain/invoices/attachments/schemas';
import type { Invoice } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { Button } from '../../../ui/Button';
import { useHasAccess } from '../../companies/companyContext';
import { useStartUpload, useUpload } from '../../files/uploadContext';
import { hasSource } from '../../files/uploadSource';
import { getAttachmentRecord } from './attachmentRecord';
import { useAttachFile } from './useAttachFile';
import { useAttachmentPicker } from './useAttachmentPicker';

export interface AttachmentProps {
  invoice: Invoice;
  format: AttachmentFormat;
  isExpected: boolean;
}

/** Picks the file, or sends that of a failed upload again. Empty if the file cannot change. */
export function AttachButton({ invoice, format, isExpected }: AttachmentProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const canWrite = useHasAccess({ invoices: 'write' });
  const { pickXml, pickPdf } = useAttachmentPicker();
  const attachFile = useAttachFile();
  const startUpload = useStartUpload();
  const record = getAttachmentRecord(invoice, format);
  const upload = useUpload(record);
  if (!canWrite || !canAttachFile(invoice, format) || upload?.status === 'uploading') return null;

  async function handlePress(): Promise<void> {
    if (upload && hasSource(device, upload.file)) return startUpload(record, upload.file);

    const file = await (format === 'xml' ? pickXml() : pickPdf());
    if (!file) return;
    if (isExpected) startUpload(record, file);
    else await attachFile(invoice, format, file);
  }

  const action = record.fileKey ? 'replace' : 'attach';
  return (
    <Button
      variant="text"
      label={
        upload
          ? t('common.retry')
          : t(`invoices.attachments.${action}`, { format: format.toUpperCase() })
      }
      requiresConnection
      onPress={handlePress}
    />
  );
}
