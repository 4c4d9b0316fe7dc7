import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../ui/StatusChip';
import type { FileRecord } from './fileRecord';
import { useUpload } from './uploadContext';
import { UploadProgress } from './UploadProgress';

/** The progress of an upload, or the chip of a file that did not arrive. Empty for a stored file. */
export function FileStatus({ record }: { record: FileRecord }): ReactNode {
  const { t } = useTranslation();
  const upload = useUpload(record);
  if (upload?.status === 'uploading') return <UploadProgress progress={upload.progress} />;
  if (record.fileKey && !upload) return null;

  return (
    <StatusChip
      tone="critical"
      icon="alert-circle-outline"
      label={t(record.fileKey ? 'files.notReplaced' : 'files.missing')}
    />
  );
}
