import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '../../../api/client';
import { useDevice } from '../../../device/device';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { Screen } from '../../../ui/layout/Screen';
import { Notice } from '../../../ui/Notice';
import { useHasAccess } from '../../companies/companyContext';
import { ImportHistory } from './ImportHistory';
import { ImportView } from './ImportView';
import { ProgressView } from './ProgressView';
import { useInvoiceImports, useUploadInvoices } from './queries';

export function InvoiceImportScreen({ navigation }: ScreenProps<'InvoiceImport'>): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { showMessage } = useFeedback();
  const { translateError } = useErrorTranslator();
  const canWrite = useHasAccess({ invoices: 'write' });
  const imports = useInvoiceImports();
  const { variables: upload, ...mutation } = useUploadInvoices(() => {
    if (!navigation.isFocused()) showMessage(t('invoiceImports.uploadFailed'));
  });

  async function pickFiles(): Promise<void> {
    // Browsers, mail and chat apps label XML and ZIP files with many MIME types.
    const files = await device.files.pickFiles(['*/*']);
    if (files.length > 0) mutation.mutate({ id: device.generateUuid(), files });
  }

  // Once the server has the files, the import continues even if its request fails.
  const isReceived = mutation.isSuccess || imports.data?.some(({ id }) => id === upload?.id);

  function renderContent(): ReactNode {
    if (!upload) return <ImportHistory query={imports} />;
    if (isReceived) return <ImportView key={upload.id} importId={upload.id} />;
    if (!mutation.error) {
      const title = t('invoiceImports.uploading', { count: upload.files.length });
      return <ProgressView title={title} hint={t('invoiceImports.uploadingHint')} />;
    }

    const retryAction = { label: t('common.retry'), onPress: () => mutation.mutate(upload) };
    const notice = (
      <Notice
        tone="critical"
        message={translateError(mutation.error)}
        action={isTransientError(mutation.error) ? retryAction : undefined}
      />
    );
    return <ImportHistory query={imports} notice={notice} />;
  }

  const footer = !mutation.isPending && (
    <Button
      label={t(isReceived ? 'invoiceImports.pickMoreFiles' : 'invoiceImports.pickFiles')}
      icon="file-upload-outline"
      variant={isReceived ? 'tonal' : 'filled'}
      isDisabled={!canWrite}
      requiresConnection
      onPress={pickFiles}
    />
  );
  return (
    <Screen title={t('invoiceImports.title')} footer={footer}>
      {renderContent()}
    </Screen>
  );
}
