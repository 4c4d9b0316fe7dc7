import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ListedPeriod,
  NewPeriod,
  PayrollPeriod,
  PeriodChanges,
  PeriodQuery,
  Reopening,
} from '@workforce/domain/payroll/periodSchemas';
import type { ConceptTotals } from '@workforce/domain/payroll/periodTotals';
import { createTimeoutHeaders, getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

const PERIODS_PATH = '/companies/{companyId}/payroll-periods';
const PERIOD_PATH = `${PERIODS_PATH}/{id}`;
/** A period of 100,000 employees can take over the default minute. */
const calculationHeaders = createTimeoutHeaders(600);

export type PeriodFilter = Pick<PeriodQuery, 'kind' | 'payGroupId' | 'status'>;

function getPeriodKey(companyId: string, id: string): QueryKey {
  return [companyId, 'payrollPeriods', id];
}

export function usePeriods(filter: PeriodFilter): PagedQuery<ListedPeriod> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'payrollPeriods', filter],
    meta: { entities: ['payroll_periods'] },
    fetchPage: (cursor) =>
      getData(
        api.GET(PERIODS_PATH, { params: { path: { companyId }, query: { ...filter, cursor } } }),
      ),
  });
}

export function usePeriod(id: string): UseQueryResult<PayrollPeriod> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: getPeriodKey(companyId, id),
    meta: { entities: ['payroll_periods', 'payroll_parameters'] },
    queryFn: () => getData(api.GET(PERIOD_PATH, { params: { path: { companyId, id } } })),
  });
}

export function useConceptTotals(id: string): UseQueryResult<ConceptTotals> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [...getPeriodKey(companyId, id), 'conceptTotals'],
    meta: { entities: ['payroll_periods', 'payroll_lines'] },
    queryFn: () =>
      getData(api.GET(`${PERIOD_PATH}/concept-totals`, { params: { path: { companyId, id } } })),
  });
}

/** Caches the returned period, so that its buttons never offer the action that just finished. */
function usePeriodMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<PayrollPeriod>,
): UseMutationResult<PayrollPeriod, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (period) =>
      queryClient.setQueryData(getPeriodKey(period.companyId, period.id), period),
  });
}

export function useCreatePeriod(): UseMutationResult<PayrollPeriod, Error, NewPeriod> {
  const { api, companyId } = useCompanyApi();
  return usePeriodMutation((body) =>
    getData(api.POST(PERIODS_PATH, { params: { path: { companyId } }, body })),
  );
}

export function useUpdatePeriod(
  id: string,
): UseMutationResult<PayrollPeriod, Error, PeriodChanges> {
  const { api, companyId } = useCompanyApi();
  return usePeriodMutation((body) =>
    getData(api.PATCH(PERIOD_PATH, { params: { path: { companyId, id } }, body })),
  );
}

export function useCalculatePeriod(): UseMutationResult<PayrollPeriod, Error, string> {
  const { api, companyId } = useCompanyApi();
  return usePeriodMutation((id) =>
    getData(
      api.POST(`${PERIOD_PATH}/calculate`, {
        params: { path: { companyId, id } },
        headers: calculationHeaders,
      }),
    ),
  );
}

export function useApprovePeriod(): UseMutationResult<PayrollPeriod, Error, PayrollPeriod> {
  const { api, companyId } = useCompanyApi();
  return usePeriodMutation(({ id, netTotal }) =>
    getData(
      api.POST(`${PERIOD_PATH}/approve`, {
        params: { path: { companyId, id }, query: { netTotal } },
        headers: calculationHeaders,
      }),
    ),
  );
}

export function useReopenPeriod(id: string): UseMutationResult<PayrollPeriod, Error, Reopening> {
  const { api, companyId } = useCompanyApi();
  return usePeriodMutation((body) =>
    getData(api.POST(`${PERIOD_PATH}/reopen`, { params: { path: { companyId, id } }, body })),
  );
}

export function useClosePeriod(): UseMutationResult<PayrollPeriod, Error, string> {
  const { api, companyId } = useCompanyApi();
  return usePeriodMutation((id) =>
    getData(api.POST(`${PERIOD_PATH}/close`, { params: { path: { companyId, id } } })),
  );
}

export function useDeletePeriod(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) => getData(api.DELETE(PERIOD_PATH, { params: { path: { companyId, id } } })),
  });
}
