import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Entity } from '@workforce/domain/entities';
import {
  MAX_CONFIRMATION_COUNT,
  type ConfirmationResult,
  type SureMatches,
} from '@workforce/domain/treasury/statements/matchSchemas';
import type {
  LineQuery,
  Reconciliation,
  StatementLine,
} from '@workforce/domain/treasury/statements/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

const lineEntities: Entity[] = ['statement_lines', 'bank_accounts', 'bank_transactions'];
const suggestionEntities: Entity[] = [...lineEntities, 'disbursements', 'invoices'];

export function useReconciliation(id: string): UseQueryResult<Reconciliation> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'reconciliation', id],
    meta: { entities: lineEntities },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/bank-accounts/{id}/reconciliation', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}

export function useLines(id: string, status: LineQuery['status']): PagedQuery<StatementLine> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'statementLines', { id, status }],
    meta: { entities: suggestionEntities },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/bank-accounts/{id}/statement-lines', {
          params: { path: { companyId, id }, query: { status, cursor } },
        }),
      ),
  });
}

export function useSureMatches(id: string): UseQueryResult<SureMatches> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'sureMatches', id],
    meta: { entities: suggestionEntities },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/bank-accounts/{id}/sure-matches', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}

export function useConfirmLines(): UseMutationResult<
  ConfirmationResult,
  Error,
  SureMatches['items']
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    async mutationFn(items) {
      const result: ConfirmationResult = { confirmedCount: 0, failures: [] };
      for (let index = 0; index < items.length; index += MAX_CONFIRMATION_COUNT) {
        const { confirmedCount, failures } = await getData(
          api.POST('/companies/{companyId}/statement-lines/confirm', {
            params: { path: { companyId } },
            body: { items: items.slice(index, index + MAX_CONFIRMATION_COUNT) },
          }),
        );
        result.confirmedCount += confirmedCount;
        result.failures.push(...failures);
      }
      return result;
    },
  });
}
