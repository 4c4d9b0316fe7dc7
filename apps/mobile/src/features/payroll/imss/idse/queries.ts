import {
  useMutation,
  useQuery,
  type QueryMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SignedUrl } from '@workforce/domain/files/schemas';
import type {
  Batch,
  BatchMovement,
  MovementGroup,
  MovementGroupKey,
  NewBatch,
  PendingMovement,
} from '@workforce/domain/payroll/imss/schemas';
import { getData } from '../../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../../api/pagedQuery';
import { useCompanyApi } from '../../../companies/companyContext';

const BATCHES_PATH = '/companies/{companyId}/idse-batches';
const BATCH_PATH = `${BATCHES_PATH}/{id}`;

const batchMeta: QueryMeta = { entities: ['imss_batches', 'imss_movements'] };

const pendingMeta: QueryMeta = {
  entities: [
    ...batchMeta.entities,
    'employee_identities',
    'employee_wages',
    'employees',
    'imss_settings',
    'payroll_entries',
    'payroll_openings',
    'payroll_parameters',
    'payroll_periods',
    'registration_members',
    'variable_wages',
  ],
};

export function useMovementGroups(): UseQueryResult<MovementGroup[]> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useQuery({
    queryKey: [companyId, 'idse', 'groups'],
    meta: pendingMeta,
    queryFn: () => getData(api.GET('/companies/{companyId}/idse-movement-groups', { params })),
    select: (page) => page.items,
  });
}

export function usePendingMovements(
  filter: MovementGroupKey & { search?: string },
): PagedQuery<PendingMovement> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'idse', 'pending', filter],
    meta: pendingMeta,
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/idse-pending-movements', {
          params: { path: { companyId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

export function useBatches({ isFiled }: { isFiled: boolean }): PagedQuery<Batch> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'idse', 'batches', { isFiled }],
    meta: batchMeta,
    fetchPage: (cursor) =>
      getData(
        api.GET(BATCHES_PATH, {
          params: { path: { companyId }, query: { isFiled: String(isFiled), cursor } },
        }),
      ),
  });
}

export function useBatch(id: string): UseQueryResult<Batch> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'idse', 'batches', id],
    meta: batchMeta,
    queryFn: () => getData(api.GET(BATCH_PATH, { params: { path: { companyId, id } } })),
  });
}

export function useBatchMovements(id: string): PagedQuery<BatchMovement> {
  const { api, companyId } = useCompanyApi();
  const path = { companyId, id };
  return usePagedQuery({
    queryKey: [companyId, 'idse', 'batches', id, 'movements'],
    meta: batchMeta,
    fetchPage: (cursor) =>
      getData(api.GET(`${BATCH_PATH}/movements`, { params: { path, query: { cursor } } })),
  });
}

export function useFetchBatchUrl(id: string): () => Promise<SignedUrl> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return () => getData(api.GET(`${BATCH_PATH}/download-url`, { params }));
}

export function useCreateBatch(): UseMutationResult<Batch, Error, NewBatch> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({ mutationFn: (body) => getData(api.POST(BATCHES_PATH, { params, body })) });
}

export function useBatchAction(id: string): UseMutationResult<Batch, Error, 'confirm' | 'undo'> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (action) => getData(api.POST(`${BATCH_PATH}/${action}`, { params })),
  });
}

export function useDeleteBatch(id: string): UseMutationResult<unknown, Error, void> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({ mutationFn: () => getData(api.DELETE(BATCH_PATH, { params })) });
}

export function useSetRejection(id: string): UseMutationResult<unknown, Error, boolean> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (isRejected) =>
      getData(
        api.PATCH('/companies/{companyId}/idse-movements/{id}', { params, body: { isRejected } }),
      ),
  });
}
