import { mimeTypesByExtension } from '@workforce/domain/files/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import type { ScreenProps } from '../../navigation/screenParams';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState } from '../../ui/query/EmptyState';
import { QueryView } from '../../ui/query/QueryView';
import { usePayslipPdf } from './queries';

export function PayslipPdfScreen({ route }: ScreenProps<'PayslipPdf'>): ReactNode {
  const { payslipId, fileName } = route.params;
  const { t } = useTranslation();
  const { PdfViewer, files } = useDevice();
  const { urlQuery, downloadPdf } = usePayslipPdf(payslipId);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);

  async function sharePdf(): Promise<void> {
    const bytes = await downloadPdf();
    await files.shareFile({ name: fileName, mimeType: mimeTypesByExtension.pdf, bytes });
  }

  async function reloadViewer(): Promise<void> {
    await urlQuery.refetch();
    setHasViewerFailed(false);
  }

  return (
    <Screen
      title={t('portal.payslip')}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('portal.share')}
          requiresConnection
          onPress={sharePdf}
        />
      }
    >
      {hasViewerFailed ? (
        <EmptyState
          icon="alert-circle-outline"
          message={t('portal.pdfFailed')}
          action={{ label: t('common.retry'), variant: 'tonal', onPress: reloadViewer }}
        />
      ) : (
        <QueryView query={urlQuery}>
          {(url) => <PdfViewer url={url} onError={() => setHasViewerFailed(true)} />}
        </QueryView>
      )}
    </Screen>
  );
}
