import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import {
  yearlyKinds,
  type NewAguinaldoRun,
  type NewPtuRun,
  type YearlyKind,
  type YearlyRun,
} from '@workforce/domain/payroll/yearlyRuns/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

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

export function useCreateAguinaldoRun(): UseMutationResult<PayrollPeriod, Error, NewAguinaldoRun> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/aguinaldo-runs', { params, body })),
  });
}

export function useCreatePtuRun(): UseMutationResult<PayrollPeriod, Error, NewPtuRun> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) => getData(api.POST('/companies/{companyId}/ptu-runs', { params, body })),
  });
}
