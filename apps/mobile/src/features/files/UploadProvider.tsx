import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { isTransientError } from '../../api/client';
import { invalidateQueries, isAffectedByChange } from '../../api/queryClient';
import { useDevice } from '../../device/device';
import { formatUploadId, locationsByEntity, type FileRecord } from './fileRecord';
import { useUploadFile } from './queries';
import { UploadContext, type Upload, type Uploads } from './uploadContext';
import type { UploadSource } from './uploadSource';

/** Runs uploads outside any screen, and keeps the file of a failed one for Retry. */
export function UploadProvider({ children }: { children: ReactNode }): ReactNode {
  const { localFiles } = useDevice();
  const queryClient = useQueryClient();
  const { mutateAsync: sendFile } = useUploadFile();
  const [uploadsById, setUploadsById] = useState<Uploads['uploadsById']>({});

  function setUpload(record: FileRecord, upload: Upload | undefined): void {
    setUploadsById((uploads) => ({ ...uploads, [formatUploadId(record)]: upload }));
  }

  async function uploadFile(
    companyId: string,
    record: FileRecord,
    file: UploadSource,
  ): Promise<void> {
    const target = { companyId, entity: record.entity, id: record.id };
    const upload: Upload = { status: 'uploading', file, replacedKey: record.fileKey, progress: 0 };

    function discardUpload(): void {
      setUpload(record, undefined);
      if ('uri' in file) localFiles.deleteFile(file.uri);
    }

    setUpload(record, upload);
    try {
      await sendFile({
        target,
        file,
        onProgress: (progress) => setUpload(record, { ...upload, progress }),
      });
    } catch (error) {
      if (isTransientError(error)) setUpload(record, { ...upload, status: 'failed' });
      else discardUpload();
      throw error;
    }
    // Until the record is refetched, it would show its file as missing.
    const change = { companyId, entity: locationsByEntity[record.entity].table };
    await invalidateQueries(queryClient, (query) => isAffectedByChange(query, change));
    discardUpload();
  }

  return <UploadContext value={{ uploadsById, uploadFile }}>{children}</UploadContext>;
}
