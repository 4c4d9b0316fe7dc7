import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  NewParameterEntry,
  ParameterEntry,
  PayrollSettings,
  PeriodParameters,
} from '@workforce/domain/payroll/parameters/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

const PARAMETERS_PATH = '/companies/{companyId}/payroll-parameters';
const SETTINGS_PATH = '/companies/{companyId}/payroll-settings';

export function useParameterEntries(): UseQueryResult<ParameterEntry[]> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'payrollParameters'],
    meta: { entities: ['payroll_parameters'] },
    queryFn: () => getData(api.GET(PARAMETERS_PATH, { params: { path: { companyId } } })),
    select: (page) => page.items,
  });
}

export function useSaveParameterEntry(): UseMutationResult<
  ParameterEntry,
  Error,
  NewParameterEntry
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST(PARAMETERS_PATH, { params: { path: { companyId } }, body })),
  });
}

export function useDeleteParameterEntry(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) =>
      getData(api.DELETE(`${PARAMETERS_PATH}/{id}`, { params: { path: { companyId, id } } })),
  });
}

export function usePeriodParameters(id: string): UseQueryResult<PeriodParameters> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useQuery({
    queryKey: [companyId, 'periodParameters', id],
    meta: { entities: ['payroll_periods'] },
    queryFn: () =>
      getData(api.GET('/companies/{companyId}/payroll-periods/{id}/parameters', { params })),
  });
}

export function usePayrollSettings(): UseQueryResult<PayrollSettings> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'payrollSettings'],
    meta: { entities: ['payroll_settings'] },
    queryFn: () => getData(api.GET(SETTINGS_PATH, { params: { path: { companyId } } })),
  });
}

export function useUpdatePayrollSettings(): UseMutationResult<
  PayrollSettings,
  Error,
  PayrollSettings
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(api.PATCH(SETTINGS_PATH, { params: { path: { companyId } }, body })),
  });
}
