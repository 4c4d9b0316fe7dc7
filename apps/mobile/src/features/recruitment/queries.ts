import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Board,
  Candidate,
  CandidateChanges,
  CandidateFilter,
  NewCandidate,
} from '@workforce/domain/recruitment/schemas';
import type { Stage } from '@workforce/domain/recruitment/stages';
import { getData } from '../../api/client';
import { usePagedQuery, useSearchPlaceholder, type PagedQuery } from '../../api/pagedQuery';
import { useCompanyApi } from '../companies/companyContext';

export function useBoard(filter: CandidateFilter): UseQueryResult<Board> {
  const { api, companyId } = useCompanyApi();
  const queryKey = [companyId, 'candidates', 'board', filter];
  return useQuery({
    queryKey,
    meta: { entities: ['candidates', 'plants'] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/candidate-board', {
          params: { path: { companyId }, query: filter },
        }),
      ),
    placeholderData: useSearchPlaceholder(queryKey),
    // A board for every past search would bloat the persisted cache.
    gcTime: filter.search ? 0 : Infinity,
  });
}

export function useStageCandidates(
  stage: Stage,
  filter: CandidateFilter,
  enabled: boolean,
): PagedQuery<Candidate> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'candidates', 'stage', stage, filter],
    meta: { entities: ['candidates', 'plants'] },
    enabled,
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/candidates', {
          params: { path: { companyId }, query: { ...filter, stage, cursor } },
        }),
      ),
  });
}

export function useArrivals(filter: CandidateFilter): PagedQuery<Candidate> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'candidates', 'arrivals', filter],
    meta: { entities: ['candidates', 'plants'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/candidate-arrivals', {
          params: { path: { companyId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

export function useCandidate(id: string): UseQueryResult<Candidate> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'candidates', id],
    meta: { entities: ['candidates', 'plants'] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/candidates/{id}', { params: { path: { companyId, id } } }),
      ),
  });
}

export function useCreateCandidate(): UseMutationResult<Candidate, Error, NewCandidate> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/candidates', { params: { path: { companyId } }, body }),
      ),
  });
}

export function useUpdateCandidate(): UseMutationResult<
  Candidate,
  Error,
  CandidateChanges & { id: string }
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      getData(
        api.PATCH('/companies/{companyId}/candidates/{id}', {
          params: { path: { companyId, id } },
          body,
        }),
      ),
  });
}
