import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { DecisionResult } from '@workforce/domain/attendance/approvals/schemas';
import type { ListedCheckIn } from '@workforce/domain/attendance/checkInSchemas';
import type {
  FlaggedCheckInQuery,
  NewCheckInReviews,
} from '@workforce/domain/attendance/reviewSchemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export function useFlaggedCheckIns(
  filter: Omit<FlaggedCheckInQuery, 'limit' | 'cursor'>,
): PagedQuery<ListedCheckIn> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'flaggedCheckIns', filter],
    meta: { entities: ['check_ins', 'check_in_reviews', 'employees', 'plants'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/flagged-check-ins', {
          params: { path: { companyId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

export function useReviewCheckIns(): UseMutationResult<DecisionResult, Error, NewCheckInReviews> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/check-in-reviews', { params, body })),
  });
}
