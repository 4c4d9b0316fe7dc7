import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Contract,
  ContractChanges,
  EndingContractCounts,
  NewContract,
} from '@workforce/domain/employees/contracts/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export function useContracts(employeeId: string): PagedQuery<Contract> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'contracts', { employeeId }],
    meta: { entities: ['contracts', 'employees'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/employees/{id}/contracts', {
          params: { path: { companyId, id: employeeId }, query: { cursor } },
        }),
      ),
  });
}

/** Keeps a listed contract up to date. */
export function useContract(listedContract: Contract): UseQueryResult<Contract> {
  const { api, companyId } = useCompanyApi();
  const { id } = listedContract;
  return useQuery({
    queryKey: [companyId, 'contracts', id],
    meta: { entities: ['contracts', 'employees'] },
    initialData: listedContract,
    initialDataUpdatedAt: 0,
    gcTime: 0,
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/contracts/{id}', { params: { path: { companyId, id } } }),
      ),
  });
}

export function useEndingContracts(): PagedQuery<Contract> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'endingContracts'],
    meta: { entities: ['contracts', 'employees'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/ending-contracts', {
          params: { path: { companyId }, query: { cursor } },
        }),
      ),
  });
}

export function useEndingContractCounts(): UseQueryResult<EndingContractCounts> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'endingContractCounts'],
    meta: { entities: ['contracts', 'employees'] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/ending-contract-counts', {
          params: { path: { companyId } },
        }),
      ),
  });
}

export function useCreateContract(
  employeeId: string,
): UseMutationResult<Contract, Error, NewContract> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/employees/{id}/contracts', {
          params: { path: { companyId, id: employeeId } },
          body,
        }),
      ),
  });
}

export function useUpdateContract(id: string): UseMutationResult<Contract, Error, ContractChanges> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.PATCH('/companies/{companyId}/contracts/{id}', {
          params: { path: { companyId, id } },
          body,
        }),
      ),
  });
}

export function useDeleteContract(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) =>
      getData(
        api.DELETE('/companies/{companyId}/contracts/{id}', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}
