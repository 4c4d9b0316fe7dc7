import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Entity } from '@workforce/domain/entities';
import type {
  NewProject,
  Project,
  ProjectChanges,
  ProjectQuery,
} from '@workforce/domain/projects/schemas';
import { getData } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../../api/pagedQuery';
import { useCompanyApi } from '../companies/companyContext';

const entities: Entity[] = ['projects', 'plants', 'employees'];

export function useProjects({
  search = '',
  plantId,
  active,
}: Pick<ProjectQuery, 'search' | 'plantId' | 'active'> = {}): PagedQuery<Project> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'projects', { search, plantId, active }],
    meta: { entities },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/projects', {
          params: {
            path: { companyId },
            query: { search, plantId, active: active?.toString(), cursor },
          },
        }),
      ),
  });
}

export function useProject(id: string): UseQueryResult<Project> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'projects', id],
    meta: { entities },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/projects/{id}', { params: { path: { companyId, id } } }),
      ),
  });
}

export function useCreateProject(): UseMutationResult<Project, Error, NewProject> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/projects', { params: { path: { companyId } }, body }),
      ),
  });
}

export function useUpdateProject(): UseMutationResult<
  Project,
  Error,
  ProjectChanges & { id: string }
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      getData(
        api.PATCH('/companies/{companyId}/projects/{id}', {
          params: { path: { companyId, id } },
          body,
        }),
      ),
  });
}
