import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { DecisionResult } from '@workforce/domain/attendance/approvals/schemas';
import type {
  ListedProposal,
  NewOvertimeDecisions,
  OvertimeQuery,
} from '@workforce/domain/attendance/overtime/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export function useOvertimeProposals(
  filter: Omit<OvertimeQuery, 'limit' | 'cursor'>,
): PagedQuery<ListedProposal> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'overtimeProposals', filter],
    // Whatever can change a proposal also writes its candidate.
    meta: { entities: ['overtime_candidates', 'employees', 'plants'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/overtime-proposals', {
          params: { path: { companyId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

export function useDecideOvertime(): UseMutationResult<
  DecisionResult,
  Error,
  NewOvertimeDecisions
> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/overtime-decisions', { params, body })),
  });
}
