import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  NewVacationAdjustment,
  VacationAdjustment,
  VacationBalance,
} from '@workforce/domain/attendance/leaves/balanceSchemas';
import { getData } from '../../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../../api/pagedQuery';
import { useCompanyApi } from '../../../companies/companyContext';
import { leaveMeta } from '../queries';

export function useVacationBalance(employeeId: string): UseQueryResult<VacationBalance> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id: employeeId } };
  return useQuery({
    queryKey: [companyId, 'vacationBalance', employeeId],
    meta: leaveMeta,
    queryFn: () =>
      getData(api.GET('/companies/{companyId}/employees/{id}/vacation-balance', { params })),
  });
}

export function useVacationAdjustments(employeeId: string): PagedQuery<VacationAdjustment> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'vacationAdjustments', employeeId],
    meta: { entities: ['vacation_adjustments'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/employees/{id}/vacation-adjustments', {
          params: { path: { companyId, id: employeeId }, query: { cursor } },
        }),
      ),
  });
}

export function useAdjustVacation(
  employeeId: string,
): UseMutationResult<VacationAdjustment, Error, NewVacationAdjustment> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id: employeeId } };
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/employees/{id}/vacation-adjustments', { params, body }),
      ),
  });
}
