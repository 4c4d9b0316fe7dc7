import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '../../api/client';
import type { LocalFile } from '../../device/localFiles';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useFeedback } from '../../ui/feedback/feedbackContext';
import { useRequiredContext } from '../../useRequiredContext';
import { useCompany } from '../companies/companyContext';
import { formatUploadId, type FileRecord } from './fileRecord';

export interface Upload {
  status: 'uploading' | 'failed';
  file: LocalFile;
  /** The record's `fileKey` when the upload started. */
  replacedKey: string | null;
  /** From 0 to 1. */
  progress: number;
}

export interface Uploads {
  uploadsById: Record<string, Upload | undefined>;
  uploadFile(companyId: string, record: FileRecord, file: LocalFile): Promise<void>;
}

export const UploadContext = createContext<Uploads | undefined>(undefined);

function useUploads(): Uploads {
  return useRequiredContext(UploadContext, 'UploadContext');
}

/** This phone's unfinished upload. A failed one is obsolete once the record has another file. */
export function useUpload(record: FileRecord | undefined): Upload | undefined {
  const { uploadsById } = useUploads();
  if (!record) return undefined;

  const upload = uploadsById[formatUploadId(record)];
  return upload?.status === 'failed' && upload.replacedKey !== record.fileKey ? undefined : upload;
}

/** The upload continues after the screen closes, and a message reports its failure. */
export function useStartUpload(): (record: FileRecord, file: LocalFile) => void {
  const { t } = useTranslation();
  const { uploadFile } = useUploads();
  const { showMessage } = useFeedback();
  const { translateError } = useErrorTranslator();
  const company = useCompany();

  return (record, file) => {
    uploadFile(company.id, record, file).catch((error: unknown) =>
      showMessage(isTransientError(error) ? t('files.uploadFailed') : translateError(error)),
    );
  };
}
