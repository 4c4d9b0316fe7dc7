import { useNavigation } from '@react-navigation/native';
import { MAX_UPLOAD_MEGABYTES } from '@workforce/domain/invoices/imports/limits';
import type { ImportProgress } from '@workforce/domain/invoices/imports/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../../api/pagedQuery';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { PagedList } from '../../../ui/query/PagedList';
import { StatusChip } from '../../../ui/StatusChip';
import { useCompany } from '../../companies/companyContext';

const statusStyles = {
  running: { tone: 'info', icon: 'progress-clock' },
  interrupted: { tone: 'warning', icon: 'alert-outline' },
} as const;

function ImportRow({ item }: { item: ImportProgress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const { formatDateTime } = useFormatter();
  const { id, status, name, createdAt, fileCount } = item;
  return (
    <Row
      title={name}
      subtitle={`${t('invoiceImports.fileCount', { count: fileCount })} · ${formatDateTime(createdAt, timeZone)}`}
      onPress={() => navigation.navigate('PastInvoiceImport', { importId: id })}
    >
      {status !== 'completed' && (
        <StatusChip {...statusStyles[status]} label={t(`invoiceImports.statuses.${status}`)} />
      )}
    </Row>
  );
}

interface ImportHistoryProps {
  query: PagedQuery<ImportProgress>;
  notice?: ReactNode;
}

/** What can be imported, above the company's earlier imports. */
export function ImportHistory({ query, notice }: ImportHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { rfc } = useCompany();
  const header = (
    <>
      {notice}
      <Section>
        <Row
          icon="folder-zip-outline"
          title={t('invoiceImports.overview.files')}
          subtitle={t('invoiceImports.overview.filesHint', { maxMegabytes: MAX_UPLOAD_MEGABYTES })}
        />
        <Row
          icon="swap-vertical"
          title={t('invoiceImports.overview.direction')}
          subtitle={t('invoiceImports.overview.directionHint', { rfc })}
        />
      </Section>
    </>
  );
  return (
    <PagedList
      query={query}
      header={header}
      getGroup={() => ({ key: '', title: t('invoiceImports.history') })}
      renderRow={(item) => <ImportRow item={item} />}
      emptyState={null}
    />
  );
}
