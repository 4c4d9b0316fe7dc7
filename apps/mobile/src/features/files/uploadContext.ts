import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '../../api/client';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useFeedback } from '../../ui/feedback/feedbackContext';
import { useRequiredContext } from '../../useRequiredContext';
import { useCompany } from '../companies/companyContext';
import { formatUploadId, type FileRecord } from './fileRecord';
import type { UploadSource } from './uploadSource';

export interface Upload {
  status: 'uploading' | 'failed';
  file: UploadSource;
  /** The record's `fileKey` when the upload started. */
  replacedKey: string | null;
  /** From 0 to 1. */
  progress: number;
}

export interface Uploads {
  uploadsById: Record<string, Upload | undefined>;
  uploadFile(companyId: string, record: FileRecord, file: UploadSource): Promise<void>;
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

/** `onRejected` runs if the server refuses the file, so that a retry cannot succeed. */
type StartUpload = (record: FileRecord, file: UploadSource, onRejected?: () => void) => void;

/** The upload continues after the screen closes, and a message reports its failure. */
export function useStartUpload(): StartUpload {
  const { t } = useTranslation();
  const { uploadFile } = useUploads();
  const { showMessage } = useFeedback();
  const { translateError } = useErrorTranslator();
  const company = useCompany();

  return (record, file, onRejected) => {
    uploadFile(company.id, record, file).catch((error: unknown) => {
      showMessage(isTransientError(error) ? t('files.uploadFailed') : translateError(error));
      if (!isTransientError(error)) onRejected?.();
    });
  };
}
