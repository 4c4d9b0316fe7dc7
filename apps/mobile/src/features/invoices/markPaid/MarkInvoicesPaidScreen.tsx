import { isFilterEmpty } from '@workforce/domain/filters';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SelectAllRow } from '../../../ui/selection/SelectAllRow';
import { useSelection } from '../../../ui/selection/useSelection';
import { InvoiceRow } from '../InvoiceRow';
import { InvoiceFilterBar } from '../list/InvoiceFilterBar';
import { useInvoices, type InvoiceListFilter } from '../queries';
import { BulkMarkPaidSheet } from './BulkMarkPaidSheet';
import { useMarkInvoicesPaid } from './queries';

export function MarkInvoicesPaidScreen({ route }: ScreenProps<'MarkInvoicesPaid'>): ReactNode {
  const { direction, ...initialFilter } = route.params;
  const { t } = useTranslation();
  const [filter, setFilter] = useState<InvoiceListFilter>(initialFilter);
  const selection = useSelection();
  const { isAll, toggledIds } = selection;
  const query = useInvoices({ ...filter, direction, type: 'invoice', isOpen: true });
  const dryRun = useMarkInvoicesPaid({ dryRun: true });

  function changeFilter(newFilter: InvoiceListFilter): void {
    setFilter(newFilter);
    // Otherwise a wider filter would select invoices that the user did not choose.
    if (isAll) selection.clear();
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
            <SelectAllRow
              selection={selection}
              title={t('invoices.markPaid.selectAll')}
              subtitle={t(`invoices.markPaid.selectAllHints.${direction}`)}
            />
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
            selection={{ role: 'checkbox', isSelected: selection.isSelected(invoice.id) }}
            onPress={() => selection.toggleItem(invoice.id)}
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
