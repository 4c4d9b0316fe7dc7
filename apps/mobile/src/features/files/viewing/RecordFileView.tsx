import { getFileExtension } from '@workforce/domain/files/fileNames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { Notice } from '../../../ui/Notice';
import { EmptyState } from '../../../ui/query/EmptyState';
import type { FileRecord } from '../fileRecord';
import { useFetchDownloadUrl } from '../queries';
import { useUpload } from '../uploadContext';
import { UploadProgress } from '../UploadProgress';
import { FileViewer } from './FileViewer';

/** Fills its parent with a record's file, under the state of an unfinished upload. */
export function RecordFileView({ record }: { record: FileRecord }): ReactNode {
  const { t } = useTranslation();
  const upload = useUpload(record);
  const fetchDownloadUrl = useFetchDownloadUrl(record);
  const { fileKey } = record;
  const isUploading = upload?.status === 'uploading';

  return (
    <>
      <Toolbar>
        {isUploading && <UploadProgress progress={upload.progress} />}
        {fileKey && upload?.status === 'failed' && (
          <Notice tone="critical" message={t('files.notReplacedMessage')} />
        )}
      </Toolbar>
      {fileKey && (
        <FileViewer
          key={fileKey}
          extension={getFileExtension(fileKey)}
          fetchDownloadUrl={fetchDownloadUrl}
        />
      )}
      {!fileKey && !isUploading && (
        <EmptyState
          icon="file-alert-outline"
          title={t('files.missing')}
          message={t('files.missingMessage')}
        />
      )}
    </>
  );
}
