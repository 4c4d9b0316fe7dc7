import type { ForecastInvoice } from '@workforce/domain/cfo/forecast/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { useOpenInCompany } from '../../companies/useOpenInCompany';
import { formatFolio } from '../../invoices/formatFolio';
import { UsdViewRateContext, useDisplayCurrency } from '../displayCurrency';
import { AmountRow } from './AmountRow';
import { useForecastInvoices } from './queries';
import { useScopeName } from './useScopeName';

function ForecastInvoiceRow({ invoice }: { invoice: ForecastInvoice }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatAmount } = useDisplayCurrency();
  const openInCompany = useOpenInCompany();
  return (
    <AmountRow
      title={invoice.counterpartyName}
      subtitle={formatFolio(invoice)}
      detail={t('forecast.items.dueDate', { date: formatDate(invoice.dueDate) })}
      amountText={invoice.amount ? formatAmount(invoice.amount) : t('forecast.items.noRate')}
      onPress={() => openInCompany(invoice.companyId, 'Invoice', { invoiceId: invoice.id })}
    />
  );
}

export function ForecastInvoicesScreen({ route }: ScreenProps<'ForecastInvoices'>): ReactNode {
  const { title, filter, usdMxn } = route.params;
  const { t } = useTranslation();
  return (
    <UsdViewRateContext value={usdMxn}>
      <Screen title={title} subtitle={useScopeName(filter.companyId)}>
        <PagedList
          query={useForecastInvoices(filter)}
          renderRow={(invoice) => <ForecastInvoiceRow invoice={invoice} />}
          emptyState={<EmptyState icon="file-check-outline" title={t('forecast.items.noInvoices')} />}
        />
      </Screen>
    </UsdViewRateContext>
  );
}
