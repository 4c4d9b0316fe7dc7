import { useQuery, type QueryMeta, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Forecast, ForecastInvoice, ForecastInvoiceFilter, ForecastItem, ForecastWeek } from '@workforce/domain/cfo/forecast/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { ALL_COMPANIES } from '../../../api/queryClient';
import { useSession } from '../../auth/session/sessionContext';

const meta: QueryMeta = {
  entities: [
    'companies',
    'members',
    'memberships',
    'bank_accounts',
    'exchange_rates',
    'invoices',
    'disbursements',
    'payroll_periods',
    'tax_filings',
    'compliance_settings',
  ],
};

/** A week's item or, without one, its closing balance. */
export interface ForecastRow {
  id: string;
  week: ForecastWeek;
  item?: ForecastItem;
}

function listRows({ weeks }: Forecast): ForecastRow[] {
  return weeks.flatMap((week) => [...week.items.map((item) => ({ id: item.id, week, item })), { id: week.end, week }]);
}

function useForecastOptions(companyId: string | undefined): Omit<UseQueryOptions<Forecast>, 'select'> {
  const { api } = useSession();
  return {
    queryKey: [companyId ?? ALL_COMPANIES, 'cashForecast'],
    meta,
    queryFn: () => getData(api.GET('/cash-forecast', { params: { query: { companyId } } })),
  };
}

export function useForecast(companyId: string | undefined): UseQueryResult<Forecast> {
  return useQuery(useForecastOptions(companyId));
}

export function useForecastRows(companyId: string | undefined): UseQueryResult<ForecastRow[]> {
  return useQuery({ ...useForecastOptions(companyId), select: listRows });
}

export function useForecastInvoices(filter: ForecastInvoiceFilter): PagedQuery<ForecastInvoice> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: [filter.companyId ?? ALL_COMPANIES, 'forecastInvoices', filter],
    meta,
    fetchPage: (cursor) => getData(api.GET('/cash-forecast/invoices', { params: { query: { ...filter, cursor } } })),
  });
}
