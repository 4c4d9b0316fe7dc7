import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  CorrectionDecision,
  CorrectionDecisionResult,
  CorrectionRejection,
  CorrectionRequest,
  CorrectionStatus,
  ListedCorrectionRequest,
  NewCorrectionRequest,
} from '@workforce/domain/attendance/corrections/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';
import { shiftResultMeta } from '../shifts/queries';

type Mutation<Result, Variables> = UseMutationResult<Result, Error, Variables>;

export function useCorrectionRequests(
  status: CorrectionStatus,
): PagedQuery<ListedCorrectionRequest> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'correctionRequests', status],
    meta: { entities: [...shiftResultMeta.entities, 'correction_requests'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/correction-requests', {
          params: { path: { companyId }, query: { status, cursor } },
        }),
      ),
  });
}

export function useRequestCorrection(): Mutation<CorrectionRequest, NewCorrectionRequest> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/correction-requests', { params, body })),
  });
}

export function useCancelCorrection(id: string): Mutation<unknown, void> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: () =>
      getData(api.POST('/companies/{companyId}/correction-requests/{id}/cancel', { params })),
  });
}

export function useApproveCorrections(): Mutation<CorrectionDecisionResult, CorrectionDecision> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/correction-requests/approve', { params, body })),
  });
}

export function useRejectCorrections(): Mutation<CorrectionDecisionResult, CorrectionRejection> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/correction-requests/reject', { params, body })),
  });
}
