import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { InvoiceRow } from '../../invoices/InvoiceRow';
import { useInvoices } from '../../invoices/queries';
import { ListedSupplierNotice } from './ListedSupplierNotice';

export function SupplierInvoicesScreen({
  route,
  navigation,
}: ScreenProps<'ListedSupplierInvoices'>): ReactNode {
  const { name, rfc, status } = route.params.supplier;
  const { t } = useTranslation();
  return (
    <Screen title={name} subtitle={rfc}>
      <PagedList
        query={useInvoices({ direction: 'received', counterpartyKey: rfc })}
        header={<ListedSupplierNotice status={status} supplierName={name} />}
        renderRow={(invoice) => (
          <InvoiceRow
            invoice={invoice}
            onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
          />
        )}
        emptyState={
          <EmptyState icon="file-document-outline" message={t('listedTaxpayers.noInvoices')} />
        }
      />
    </Screen>
  );
}
