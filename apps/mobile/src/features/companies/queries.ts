import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Company, CompanyChanges, NewCompany } from '@workforce/domain/companies/schemas';
import { MAX_PAGE_SIZE } from '@workforce/domain/pagination';
import { getData } from '../../api/client';
import { fetchAllPages } from '../../api/pagedQuery';
import { COMPANIES_QUERY_KEY } from '../../api/queryClient';
import { useSession } from '../auth/session/sessionContext';

export function useCompanies(): UseQueryResult<Company[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: COMPANIES_QUERY_KEY,
    meta: { entities: ['companies', 'members', 'memberships'] },
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(api.GET('/companies', { params: { query: { cursor, limit: MAX_PAGE_SIZE } } })),
      ),
  });
}

export function useCreateCompany(): UseMutationResult<Company, Error, NewCompany> {
  const { api } = useSession();
  return useMutation({ mutationFn: (body) => getData(api.POST('/companies', { body })) });
}

export function useUpdateCompany(): UseMutationResult<
  Company,
  Error,
  CompanyChanges & { id: string }
> {
  const { api } = useSession();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      getData(api.PATCH('/companies/{companyId}', { params: { path: { companyId: id } }, body })),
  });
}
