import type { InvoiceDirection, InvoiceSummary } from '@workforce/domain/invoices/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/layout/Sheet';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SearchField } from '../../../ui/SearchField';
import { spacing } from '../../../ui/theme';
import { createFullAllocation, type InvoiceAllocation } from './invoiceAllocation';
import { OpenInvoiceRow } from './OpenInvoiceRow';
import { useOpenInvoices } from './queries';

interface OpenInvoiceSheetProps {
  direction: InvoiceDirection;
  allocations: InvoiceAllocation[];
  onChange: (allocations: InvoiceAllocation[]) => void;
  onClose: () => void;
}

/** A choice of open invoices in one currency. The selection is kept when the search changes. */
export function OpenInvoiceSheet(props: OpenInvoiceSheetProps): ReactNode {
  const { direction, allocations, onChange, onClose } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const selectedIds = new Set(allocations.map(({ invoiceId }) => invoiceId));

  function toggleInvoice(invoice: InvoiceSummary): void {
    onChange(
      selectedIds.has(invoice.id)
        ? allocations.filter(({ invoiceId }) => invoiceId !== invoice.id)
        : [...allocations, createFullAllocation(invoice)],
    );
  }

  return (
    <Sheet title={t('treasury.allocations.openInvoices')} isFullHeight onClose={onClose}>
      <Toolbar>
        <SearchField placeholder={t('treasury.allocations.search')} onSearch={setSearch} />
      </Toolbar>
      <PagedList
        query={useOpenInvoices(direction, search)}
        emptyState={
          search ? (
            <NoResults />
          ) : (
            <EmptyState icon="file-check-outline" message={t('treasury.allocations.empty')} />
          )
        }
        renderRow={(invoice) => (
          <OpenInvoiceRow
            invoice={invoice}
            selectedCurrency={allocations[0]?.invoice.currency}
            isSelected={selectedIds.has(invoice.id)}
            onToggle={() => toggleInvoice(invoice)}
          />
        )}
      />
      <View style={styles.footer}>
        <Button
          label={t('treasury.allocations.done', { count: allocations.length })}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
