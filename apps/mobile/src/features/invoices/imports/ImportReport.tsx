import { useNavigation } from '@react-navigation/native';
import type { FileCategory } from '@workforce/domain/invoices/imports/categories';
import type { InvoiceImport } from '@workforce/domain/invoices/imports/schemas';
import { directionSchema } from '@workforce/domain/invoices/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { PagedList } from '../../../ui/query/PagedList';
import { FileRow } from './FileRow';
import { ImportSummary } from './ImportSummary';
import { useImportedFiles } from './queries';

/** An XML does not say whether it was paid, so old invoices arrive open. */
function OverdueSection({ overdueCounts }: Pick<InvoiceImport, 'overdueCounts'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directions = directionSchema.options.filter((direction) => overdueCounts[direction] > 0);
  if (directions.length === 0) return null;

  return (
    <Section title={t('invoiceImports.overdueTitle')}>
      {directions.map((direction) => (
        <Row
          key={direction}
          icon="check-all"
          title={t(`invoiceImports.overdue.${direction}`, { count: overdueCounts[direction] })}
          onPress={() => navigation.navigate('MarkInvoicesPaid', { direction })}
        />
      ))}
    </Section>
  );
}

export function ImportReport({ invoiceImport }: { invoiceImport: InvoiceImport }): ReactNode {
  const { t } = useTranslation();
  const [selectedCategory, setSelectedCategory] = useState<FileCategory>();
  const header = (
    <>
      <ImportSummary
        invoiceImport={invoiceImport}
        selectedCategory={selectedCategory}
        onSelectCategory={setSelectedCategory}
      />
      {!selectedCategory && <OverdueSection overdueCounts={invoiceImport.overdueCounts} />}
    </>
  );
  return (
    <PagedList
      query={useImportedFiles(invoiceImport.id, selectedCategory)}
      header={header}
      getGroup={({ category }) => ({
        key: category,
        title: t(`invoiceImports.groups.${category}`),
      })}
      renderRow={(file) => <FileRow file={file} />}
      emptyState={null}
    />
  );
}
