import { useNavigation } from '@react-navigation/native';
import { isFilterEmpty } from '@workforce/domain/filters';
import type { InvoiceDirection } from '@workforce/domain/invoices/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { NoResults } from '../../ui/query/EmptyState';
import { PagedList } from '../../ui/query/PagedList';
import { useHasAccess } from '../companies/companyContext';
import { DirectionTabs } from './DirectionTabs';
import { AddInvoiceSheet } from './list/AddInvoiceSheet';
import { InvoiceFilterBar } from './list/InvoiceFilterBar';
import { InvoiceMenuSheet } from './list/InvoiceMenuSheet';
import { NoInvoices } from './list/NoInvoices';
import { StatusAndTypeFilters } from './list/StatusAndTypeFilters';
import { InvoiceRow } from './InvoiceRow';
import { useInvoices, type InvoiceListFilter } from './queries';

export function InvoicesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ invoices: 'write' });
  const [direction, setDirection] = useState<InvoiceDirection>('issued');
  const [userFilter, setUserFilter] = useState<InvoiceListFilter>({});
  const [openSheet, setOpenSheet] = useState<'add' | 'menu'>();
  const filter = { ...userFilter, direction };

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  return (
    <Screen
      title={t('common.sections.Invoices')}
      actions={
        <>
          <IconButton
            icon="dots-horizontal"
            label={t('invoices.list.menu')}
            onPress={() => setOpenSheet('menu')}
          />
          <IconButton
            icon="plus"
            label={t('invoices.list.add')}
            isDisabled={!canWrite}
            onPress={() => setOpenSheet('add')}
          />
        </>
      }
    >
      <DirectionTabs
        value={direction}
        getLabel={(value) => t(`invoices.directions.${value}`)}
        onChange={setDirection}
      />
      <InvoiceFilterBar filter={userFilter} onChange={setUserFilter}>
        <StatusAndTypeFilters filter={userFilter} onChange={setUserFilter} />
      </InvoiceFilterBar>
      <PagedList
        // Another filter starts at its first row.
        key={JSON.stringify(filter)}
        query={useInvoices(filter)}
        emptyState={
          isFilterEmpty(userFilter) ? <NoInvoices direction={direction} /> : <NoResults />
        }
        renderRow={(invoice) => (
          <InvoiceRow
            invoice={invoice}
            onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
          />
        )}
      />
      {openSheet === 'add' && <AddInvoiceSheet direction={direction} onClose={closeSheet} />}
      {openSheet === 'menu' && <InvoiceMenuSheet filter={filter} onClose={closeSheet} />}
    </Screen>
  );
}
