import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { NewPlant, Plant, PlantChanges } from '@workforce/domain/projects/plantSchemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export function usePlants(search = ''): PagedQuery<Plant> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'plants', { search }],
    meta: { entities: ['plants'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/plants', {
          params: { path: { companyId }, query: { search, cursor } },
        }),
      ),
  });
}

/** The company's plant if it has exactly one, which nobody then needs to choose. */
export function useOnlyPlant(): Plant | undefined {
  const { data: plants } = usePlants();
  return plants?.length === 1 ? plants[0] : undefined;
}

export function useCreatePlant(): UseMutationResult<Plant, Error, NewPlant> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/plants', { params: { path: { companyId } }, body })),
  });
}

export function useUpdatePlant(): UseMutationResult<Plant, Error, PlantChanges & { id: string }> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      getData(
        api.PATCH('/companies/{companyId}/plants/{id}', {
          params: { path: { companyId, id } },
          body,
        }),
      ),
  });
}
