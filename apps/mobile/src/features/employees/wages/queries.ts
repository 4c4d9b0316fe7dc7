import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Wage, WageFields } from '@workforce/domain/employees/wages';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export function useWages(employeeId: string): PagedQuery<Wage> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'employees', employeeId, 'wages'],
    meta: { entities: ['employee_wages'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/employees/{id}/wages', {
          params: { path: { companyId, id: employeeId }, query: { cursor } },
        }),
      ),
  });
}

export function useSetWage(employeeId: string): UseMutationResult<Wage, Error, WageFields> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ validFrom, dailyWage }) =>
      getData(
        api.PUT('/companies/{companyId}/employees/{id}/wages/{validFrom}', {
          params: { path: { companyId, id: employeeId, validFrom } },
          body: { dailyWage },
        }),
      ),
  });
}

export function useRemoveWage(employeeId: string): UseMutationResult<unknown, Error, LocalDate> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (validFrom) =>
      getData(
        api.DELETE('/companies/{companyId}/employees/{id}/wages/{validFrom}', {
          params: { path: { companyId, id: employeeId, validFrom } },
        }),
      ),
  });
}
