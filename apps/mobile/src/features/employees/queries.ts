import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { DirectoryEntry, EmployeeFilter } from '@workforce/domain/employees/directorySchemas';
import type {
  Employee,
  EmployeeChanges,
  EmployeeProfile,
  NewEmployeeInput,
} from '@workforce/domain/employees/schemas';
import type { SbcResponse } from '@workforce/domain/employees/sbcSchemas';
import type { Payslip } from '@workforce/domain/portal/schemas';
import { getData } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../../api/pagedQuery';
import { useCompanyApi } from '../companies/companyContext';

export function useEmployees(filter: EmployeeFilter): PagedQuery<DirectoryEntry> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'employees', filter],
    meta: { entities: ['employees', 'projects'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/employees', {
          params: { path: { companyId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

/** Not a query: thousands of ids are needed once, and must not fill the offline cache. */
export function useFetchEmployeeIds(): (filter: EmployeeFilter) => Promise<string[]> {
  const { api, companyId } = useCompanyApi();
  return async (query) => {
    const { ids } = await getData(
      api.GET('/companies/{companyId}/employee-ids', { params: { path: { companyId }, query } }),
    );
    return ids;
  };
}

export function useEmployee(id: string): UseQueryResult<Employee | EmployeeProfile> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'employees', id],
    meta: {
      entities: ['employees', 'employee_identities', 'employee_wages', 'projects', 'plants'],
    },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/employees/{id}', { params: { path: { companyId, id } } }),
      ),
  });
}

export function useSbc(id: string): UseQueryResult<SbcResponse> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'employees', id, 'sbc'],
    meta: {
      entities: [
        'employees',
        'employee_wages',
        'imss_profiles',
        'payroll_entries',
        'payroll_openings',
        'payroll_parameters',
        'payroll_periods',
        'plants',
        'registration_members',
        'variable_wages',
      ],
    },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/employees/{id}/sbc', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}

export function useEmployeePayslips(id: string): PagedQuery<Payslip> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'employees', id, 'payslips'],
    meta: { entities: ['payroll_periods'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/employees/{id}/payslips', {
          params: { path: { companyId, id }, query: { cursor } },
        }),
      ),
  });
}

export function useCreateEmployee(): UseMutationResult<EmployeeProfile, Error, NewEmployeeInput> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/employees', { params: { path: { companyId } }, body }),
      ),
  });
}

export function useUpdateEmployee(): UseMutationResult<
  EmployeeProfile,
  Error,
  EmployeeChanges & { id: string }
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      getData(
        api.PATCH('/companies/{companyId}/employees/{id}', {
          params: { path: { companyId, id } },
          body,
        }),
      ),
  });
}
