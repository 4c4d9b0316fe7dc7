import type { InvoiceImport } from '@workforce/domain/invoices/imports/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/query/EmptyState';
import { QueryView } from '../../../ui/query/QueryView';
import { ImportReport } from './ImportReport';
import { ProgressView } from './ProgressView';
import { useInvoiceImport } from './queries';

/** An import's progress, and then its report. */
export function ImportView({ importId }: { importId: string }): ReactNode {
  const { t } = useTranslation();

  function renderImport(invoiceImport: InvoiceImport): ReactNode {
    const { status, processedCount, fileCount } = invoiceImport;
    if (status === 'completed') return <ImportReport invoiceImport={invoiceImport} />;
    if (status === 'running') {
      return (
        <ProgressView
          title={t('invoiceImports.progress', { processedCount, fileCount })}
          hint={t('invoiceImports.progressHint')}
          progress={processedCount / fileCount}
        />
      );
    }
    return (
      <EmptyState
        icon="alert-outline"
        title={t('invoiceImports.interrupted', { processedCount, fileCount })}
        message={t('invoiceImports.interruptedHint')}
      />
    );
  }

  return <QueryView query={useInvoiceImport(importId)}>{renderImport}</QueryView>;
}
