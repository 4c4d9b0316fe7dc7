import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { useFetchDownloadUrl } from '../../files/queries';
import { FileViewer } from '../../files/viewing/FileViewer';
import { ShareButton } from '../../files/viewing/ShareButton';
import { formatFolio } from '../formatFolio';
import { formatAttachmentTitle, getAttachmentRecord } from './attachmentRecord';

export function InvoicePdfScreen({ route }: ScreenProps<'InvoicePdf'>): ReactNode {
  const { invoice } = route.params;
  const fetchDownloadUrl = useFetchDownloadUrl(getAttachmentRecord(invoice, 'pdf'));
  return (
    <Screen
      title={formatFolio(invoice) ?? 'PDF'}
      subtitle={invoice.counterpartyName}
      footer={
        <ShareButton
          title={formatAttachmentTitle(invoice)}
          extension="pdf"
          fetchDownloadUrl={fetchDownloadUrl}
        />
      }
    >
      <FileViewer extension="pdf" fetchDownloadUrl={fetchDownloadUrl} />
    </Screen>
  );
}
