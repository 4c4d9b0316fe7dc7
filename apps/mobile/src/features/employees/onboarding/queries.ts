import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Onboarding } from '@workforce/domain/employees/onboarding/schemas';
import type { Employee } from '@workforce/domain/employees/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

export function useOnboarding(id: string): UseQueryResult<Onboarding> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'onboarding', id],
    meta: { entities: ['documents', 'contracts', 'employee_identities', 'employee_wages'] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/employees/{id}/onboarding', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}

export function useActivateEmployee(): UseMutationResult<Employee, Error, string> {
  const { api, companyId } = useCompanyApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) =>
      getData(
        api.POST('/companies/{companyId}/employees/{id}/activate', {
          params: { path: { companyId, id } },
        }),
      ),
    // Until a refetch, the screen would offer Activate again.
    onSuccess: (employee) =>
      queryClient.setQueryData([companyId, 'employees', employee.id], employee),
  });
}
