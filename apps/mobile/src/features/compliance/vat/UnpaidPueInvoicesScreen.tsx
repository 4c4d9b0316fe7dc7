import { createUnpaidPueFilter } from '@workforce/domain/compliance/vat/unpaidPue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { Notice } from '../../../ui/Notice';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { InvoiceRow } from '../../invoices/InvoiceRow';
import { useInvoices } from '../../invoices/queries';

export function UnpaidPueInvoicesScreen({
  route,
  navigation,
}: ScreenProps<'UnpaidPueInvoices'>): ReactNode {
  const { month, direction } = route.params;
  const { t } = useTranslation();
  const query = useInvoices({ ...createUnpaidPueFilter(month), direction });
  return (
    <Screen title={t('compliance.vat.unpaidPue.title')}>
      <PagedList
        query={query}
        header={<Notice tone="neutral" message={t('compliance.vat.unpaidPue.hint')} />}
        renderRow={(invoice) => (
          <InvoiceRow
            invoice={invoice}
            onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
          />
        )}
        emptyState={
          <EmptyState icon="check-circle-outline" message={t('compliance.vat.unpaidPue.none')} />
        }
      />
    </Screen>
  );
}
