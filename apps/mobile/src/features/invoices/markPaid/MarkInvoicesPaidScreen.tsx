import { isFilterEmpty } from '@workforce/domain/filters';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { InvoiceRow } from '../InvoiceRow';
import { InvoiceFilterBar } from '../list/InvoiceFilterBar';
import { useInvoices, type InvoiceListFilter } from '../queries';
import { BulkMarkPaidSheet } from './BulkMarkPaidSheet';
import { useMarkInvoicesPaid } from './queries';

interface Selection {
  /** Every match of the filter, loaded or not. */
  isAll: boolean;
  /** The exceptions if `isAll`, and otherwise the selected invoices. */
  toggledIds: string[];
}

const emptySelection: Selection = { isAll: false, toggledIds: [] };

export function MarkInvoicesPaidScreen({ route }: ScreenProps<'MarkInvoicesPaid'>): ReactNode {
  const { direction, ...initialFilter } = route.params;
  const { t } = useTranslation();
  const [filter, setFilter] = useState<InvoiceListFilter>(initialFilter);
  const [{ isAll, toggledIds }, setSelection] = useState(emptySelection);
  const query = useInvoices({ ...filter, direction, type: 'invoice', isOpen: true });
  const dryRun = useMarkInvoicesPaid({ dryRun: true });

  function changeFilter(newFilter: InvoiceListFilter): void {
    setFilter(newFilter);
    // Otherwise a wider filter would select invoices that the user did not choose.
    if (isAll) setSelection(emptySelection);
  }

  function toggleInvoice(invoiceId: string): void {
    const otherIds = toggledIds.filter((id) => id !== invoiceId);
    setSelection({
      isAll,
      toggledIds: toggledIds.includes(invoiceId) ? otherIds : [...otherIds, invoiceId],
    });
  }

  function previewSelection(): Promise<unknown> {
    return dryRun.mutateAsync(
      isAll
        ? { ...filter, direction, excludedIds: toggledIds }
        : { invoiceIds: toggledIds, excludedIds: [] },
    );
  }

  const selectedCount = isAll ? 0 : toggledIds.length;
  return (
    <Screen
      title={t('invoices.markPaid.title')}
      footer={
        <Button
          label={
            selectedCount > 0
              ? t('invoices.markPaid.reviewCount', { count: selectedCount })
              : t('invoices.markPaid.review')
          }
          isDisabled={!isAll && selectedCount === 0}
          requiresConnection
          onPress={previewSelection}
        />
      }
    >
      <InvoiceFilterBar filter={filter} onChange={changeFilter} />
      <PagedList
        key={JSON.stringify(filter)}
        query={query}
        header={
          Boolean(query.data?.length) && (
            <Section>
              <Row
                title={t('invoices.markPaid.selectAll')}
                subtitle={t(`invoices.markPaid.selectAllHints.${direction}`)}
                selection={{ role: 'checkbox', isSelected: isAll }}
                onPress={() => setSelection({ isAll: !isAll, toggledIds: [] })}
              />
            </Section>
          )
        }
        emptyState={
          isFilterEmpty(filter) ? (
            <EmptyState icon="check-circle-outline" title={t('invoices.markPaid.emptyTitle')} />
          ) : (
            <NoResults />
          )
        }
        renderRow={(invoice) => (
          <InvoiceRow
            invoice={invoice}
            selection={{ role: 'checkbox', isSelected: toggledIds.includes(invoice.id) !== isAll }}
            onPress={() => toggleInvoice(invoice.id)}
          />
        )}
      />
      {dryRun.isSuccess && (
        <BulkMarkPaidSheet
          request={dryRun.variables}
          preview={dryRun.data}
          onClose={dryRun.reset}
        />
      )}
    </Screen>
  );
}
