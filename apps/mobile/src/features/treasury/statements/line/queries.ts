import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { MatchInput, Suggestion } from '@workforce/domain/treasury/statements/matchSchemas';
import type { StatementLine } from '@workforce/domain/treasury/statements/schemas';
import { getData } from '../../../../api/client';
import { useCompanyApi } from '../../../companies/companyContext';

export function useLine(id: string): UseQueryResult<StatementLine> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'statementLines', id],
    meta: { entities: ['statement_lines'] },
    // The list's copy of the line is newer than one cached on an earlier visit.
    gcTime: 0,
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/statement-lines/{id}', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}

export function useCandidates(id: string): UseQueryResult<{ items: Suggestion[] }> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'statementLines', id, 'candidates'],
    meta: { entities: ['statement_lines', 'bank_transactions', 'disbursements'] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/statement-lines/{id}/candidates', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}

export function useConfirmLine(id: string): UseMutationResult<StatementLine, Error, MatchInput> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/statement-lines/{id}/confirm', {
          params: { path: { companyId, id } },
          body,
        }),
      ),
  });
}

export function useLineAction(
  id: string,
): UseMutationResult<StatementLine, Error, 'ignore' | 'undo'> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (action) =>
      getData(
        api.POST(`/companies/{companyId}/statement-lines/{id}/${action}`, {
          params: { path: { companyId, id } },
        }),
      ),
  });
}
