import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  CompanyHoliday,
  Holiday,
  NewHoliday,
} from '@workforce/domain/attendance/holidays/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

export function useHolidays(year: number): UseQueryResult<Holiday[]> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId }, query: { year } };
  return useQuery({
    queryKey: [companyId, 'holidays', year],
    meta: { entities: ['holidays'] },
    queryFn: async () =>
      (await getData(api.GET('/companies/{companyId}/holidays', { params }))).items,
  });
}

export function useCreateHoliday(): UseMutationResult<CompanyHoliday, Error, NewHoliday> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) => getData(api.POST('/companies/{companyId}/holidays', { params, body })),
  });
}

export function useDeleteHoliday(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) =>
      getData(
        api.DELETE('/companies/{companyId}/holidays/{id}', { params: { path: { companyId, id } } }),
      ),
  });
}
