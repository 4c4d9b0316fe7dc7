import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Rehire, Termination } from '@workforce/domain/employees/employment';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

export function useTerminateEmployee(id: string): UseMutationResult<unknown, Error, Termination> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/employees/{id}/terminate', { params, body })),
  });
}

export function useCancelChange(
  id: string,
  change: 'termination' | 'rehire',
): UseMutationResult<unknown, Error, void> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: () =>
      getData(api.POST(`/companies/{companyId}/employees/{id}/cancel-${change}`, { params })),
  });
}

export function useRehireEmployee(id: string): UseMutationResult<unknown, Error, Rehire> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/employees/{id}/rehire', { params, body })),
  });
}

export function useDeleteEmployee(id: string): UseMutationResult<unknown, Error, void> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: () => getData(api.DELETE('/companies/{companyId}/employees/{id}', { params })),
  });
}
