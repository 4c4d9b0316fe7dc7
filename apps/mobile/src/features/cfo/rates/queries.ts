import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { LocalDate } from '@workforce/domain/calendar';
import type { DatedRate, NewRate, RateQuote } from '@workforce/domain/cfo/rates';
import type { Page } from '@workforce/domain/pagination';
import { getData, type ApiClient } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useRequiredContext } from '../../../useRequiredContext';
import { useCompanyApi } from '../../companies/companyContext';
import { RateSourceContext } from './rateSource';

const QUOTE_CACHE_TIME_MS = 60 * 60 * 1000;

/** While the source fails, `data` stays the cached quote, however old. */
export function useRateQuote(companyId: string): UseQueryResult<RateQuote | null> {
  const { api } = useCompanyApi();
  const createRateSource = useRequiredContext(RateSourceContext, 'RateSourceContext');
  return useQuery({
    queryKey: [companyId, 'rateQuote'],
    meta: { entities: ['exchange_rates'] },
    staleTime: QUOTE_CACHE_TIME_MS,
    refetchInterval: QUOTE_CACHE_TIME_MS,
    queryFn: () => createRateSource({ api, companyId }).getUsdMxn(),
  });
}

function fetchRates(
  api: ApiClient,
  companyId: string,
  query: { cursor?: string; endDate?: LocalDate; limit?: number },
): Promise<Page<DatedRate>> {
  return getData(
    api.GET('/companies/{companyId}/exchange-rates', { params: { path: { companyId }, query } }),
  );
}

/** The rate table's latest rate on or before `date`, such as `17.05`. Null if there is none. */
export function useUsdMxnRate(date: LocalDate | undefined): UseQueryResult<string | null> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'usdMxnRate', date],
    meta: { entities: ['exchange_rates'] },
    enabled: Boolean(date),
    async queryFn() {
      const { items } = await fetchRates(api, companyId, { endDate: date, limit: 1 });
      return items[0]?.usdMxn ?? null;
    },
  });
}

export function useRates(): PagedQuery<DatedRate> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'rates'],
    meta: { entities: ['exchange_rates'] },
    fetchPage: (cursor) => fetchRates(api, companyId, { cursor }),
  });
}

export function useSaveRate(): UseMutationResult<DatedRate, Error, NewRate> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/exchange-rates', {
          params: { path: { companyId } },
          body,
        }),
      ),
  });
}

export function useDeleteRate(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) =>
      getData(
        api.DELETE('/companies/{companyId}/exchange-rates/{id}', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}
