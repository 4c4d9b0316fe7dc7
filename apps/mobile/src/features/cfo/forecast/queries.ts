import {
  useQuery,
  type QueryMeta,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Forecast,
  ForecastInvoiceFilter,
  ForecastItem,
  ForecastWeek,
} from '@workforce/domain/cfo/forecast/schemas';
import type { FigureInvoice } from '@workforce/domain/cfo/listSchemas';
import { mapPage } from '@workforce/domain/pagination';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { ALL_COMPANIES } from '../../../api/queryClient';
import { useSession } from '../../auth/session/sessionContext';
import { cashEntities } from '../queries';

const meta: QueryMeta = {
  entities: [
    ...cashEntities,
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
  return weeks.flatMap((week) => [
    ...week.items.map((item) => ({ id: item.id, week, item })),
    { id: week.end, week },
  ]);
}

function useForecastOptions(
  companyId: string | undefined,
): Omit<UseQueryOptions<Forecast>, 'select'> {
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

export function useForecastInvoices(
  filter: ForecastInvoiceFilter,
): PagedQuery<{ id: string; invoice: FigureInvoice }> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: [filter.companyId ?? ALL_COMPANIES, 'forecastInvoices', filter],
    meta,
    async fetchPage(cursor) {
      const params = { query: { ...filter, cursor } };
      const page = await getData(api.GET('/cash-forecast/invoices', { params }));
      return mapPage(page, (invoice) => ({ id: `${invoice.companyId}/${invoice.id}`, invoice }));
    },
  });
}
