import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { EmployeeDocument, NewDocument } from '@workforce/domain/employees/documents/schemas';
import { getData, shouldRetryRequest } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export function useDocuments(employeeId: string): PagedQuery<EmployeeDocument> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'documents', { employeeId }],
    meta: { entities: ['documents'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/employees/{id}/documents', {
          params: { path: { companyId, id: employeeId }, query: { cursor } },
        }),
      ),
  });
}

/** Keeps a listed document up to date. */
export function useDocument(listedDocument: EmployeeDocument): UseQueryResult<EmployeeDocument> {
  const { api, companyId } = useCompanyApi();
  const { id } = listedDocument;
  return useQuery({
    queryKey: [companyId, 'documents', id],
    meta: { entities: ['documents'] },
    initialData: listedDocument,
    initialDataUpdatedAt: 0,
    gcTime: 0,
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/documents/{id}', { params: { path: { companyId, id } } }),
      ),
  });
}

export function useCreateDocument(): UseMutationResult<
  EmployeeDocument,
  Error,
  NewDocument & { employeeId: string }
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    retry: shouldRetryRequest,
    mutationFn: ({ employeeId, ...body }) =>
      getData(
        api.POST('/companies/{companyId}/employees/{id}/documents', {
          params: { path: { companyId, id: employeeId } },
          body,
        }),
      ),
  });
}

export function useDeleteDocument(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) =>
      getData(
        api.DELETE('/companies/{companyId}/documents/{id}', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}
