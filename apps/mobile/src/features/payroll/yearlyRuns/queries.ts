import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ProgressResponse } from '@workforce/domain/payroll/progress/schemas';
import {
  yearlyKinds,
  type NewAguinaldoRun,
  type NewPtuRun,
  type YearlyKind,
  type YearlyRun,
} from '@workforce/domain/payroll/yearlyRuns/schemas';
import { createTimeoutHeaders, getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';
import { PROGRESS_INTERVAL_MS } from '../progress/queries';

/** For a request that passes over every employee's year. */
export const yearlyJobHeaders = createTimeoutHeaders(600);

export function useYearlyPeriods(kind: YearlyKind, year: number): UseQueryResult<PayrollPeriod[]> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, year }, query: { kind } };
  return useQuery({
    queryKey: [companyId, 'yearlyPeriods', kind, year],
    meta: { entities: ['payroll_periods'] },
    queryFn: async () =>
      (await getData(api.GET('/companies/{companyId}/yearly-runs/{year}', { params }))).items,
  });
}

export function useYearlyRun({ id, kind }: PayrollPeriod): UseQueryResult<YearlyRun> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useQuery({
    queryKey: [companyId, 'yearlyRun', id],
    meta: { entities: ['yearly_runs'] },
    enabled: yearlyKinds.some((yearlyKind) => yearlyKind === kind),
    queryFn: () =>
      getData(api.GET('/companies/{companyId}/payroll-periods/{id}/yearly-run', { params })),
  });
}

export function useCreationProgress(id: string): UseQueryResult<ProgressResponse> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useQuery({
    queryKey: [companyId, 'yearlyRunProgress', id],
    meta: { entities: [], isPersisted: false },
    queryFn: () => getData(api.GET('/companies/{companyId}/yearly-run-progress/{id}', { params })),
    gcTime: 0,
    refetchInterval: PROGRESS_INTERVAL_MS,
  });
}

export function useCreateAguinaldoRun(): UseMutationResult<PayrollPeriod, Error, NewAguinaldoRun> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/aguinaldo-runs', {
          params,
          body,
          headers: yearlyJobHeaders,
        }),
      ),
  });
}

export function useCreatePtuRun(): UseMutationResult<PayrollPeriod, Error, NewPtuRun> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/ptu-runs', { params, body, headers: yearlyJobHeaders }),
      ),
  });
}
