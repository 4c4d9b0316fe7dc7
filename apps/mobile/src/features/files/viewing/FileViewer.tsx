import type { FileExtension } from '@workforce/domain/files/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { EmptyState } from '../../../ui/query/EmptyState';
import { QueryView } from '../../../ui/query/QueryView';
import { useViewerUrl, type FetchDownloadUrl } from '../queries';
import { PhotoViewer } from './PhotoViewer';

interface FileViewerProps {
  extension: FileExtension;
  fetchDownloadUrl: FetchDownloadUrl;
}

/** Fills its parent with a PDF or a photo. */
export function FileViewer({ extension, fetchDownloadUrl }: FileViewerProps): ReactNode {
  const { t } = useTranslation();
  const { PdfViewer } = useDevice();
  const urlQuery = useViewerUrl(fetchDownloadUrl);
  const [hasFailed, setHasFailed] = useState(false);
  const Viewer = extension === 'pdf' ? PdfViewer : PhotoViewer;

  async function reloadViewer(): Promise<void> {
    await urlQuery.refetch();
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={t(extension === 'pdf' ? 'files.pdfFailed' : 'files.photoFailed')}
        action={{ label: t('common.retry'), variant: 'tonal', onPress: reloadViewer }}
      />
    );
  }
  return (
    <QueryView query={urlQuery}>
      {(url) => <Viewer url={url} onError={() => setHasFailed(true)} />}
    </QueryView>
  );
}
