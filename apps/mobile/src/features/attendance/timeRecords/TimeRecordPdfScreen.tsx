import type { SignedUrl } from '@workforce/domain/files/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { FileViewer } from '../../files/viewing/FileViewer';
import { ShareButton } from '../../files/viewing/ShareButton';
import { useExportTimeRecord } from './queries';

/** A minute less than a signed URL's lifetime. */
const URL_REUSE_MS = 4 * 60_000;

export function TimeRecordPdfScreen({ route }: ScreenProps<'TimeRecordPdf'>): ReactNode {
  const { request, file } = route.params;
  const { t } = useTranslation();
  const exportTimeRecord = useExportTimeRecord();

  async function fetchDownloadUrl(): Promise<SignedUrl> {
    const isUrlValid = Date.now() - file.receivedAtMs < URL_REUSE_MS;
    return (isUrlValid ? file : await exportTimeRecord(request)).signedUrl;
  }

  return (
    <Screen
      title={t('timeRecords.title')}
      footer={
        <ShareButton title={file.title} extension="pdf" fetchDownloadUrl={fetchDownloadUrl} />
      }
    >
      <FileViewer extension="pdf" fetchDownloadUrl={fetchDownloadUrl} />
    </Screen>
  );
}
