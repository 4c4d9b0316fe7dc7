import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  BankTransaction,
  TransactionQuery,
  TransactionSummary,
} from '@workforce/domain/treasury/transactionSchemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

const TRANSACTIONS_PATH = '/companies/{companyId}/bank-transactions';
const TRANSACTION_PATH = `${TRANSACTIONS_PATH}/{id}`;

export type TransactionFilter = Omit<TransactionQuery, 'limit' | 'cursor'>;

export function useTransactions(filter: TransactionFilter): PagedQuery<TransactionSummary> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'bankTransactions', filter],
    meta: { entities: ['bank_transactions'] },
    fetchPage: (cursor) =>
      getData(
        api.GET(TRANSACTIONS_PATH, {
          params: { path: { companyId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

export function useTransaction(id: string): UseQueryResult<BankTransaction> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'bankTransactions', id],
    meta: { entities: ['bank_transactions', 'invoices'] },
    queryFn: () => getData(api.GET(TRANSACTION_PATH, { params: { path: { companyId, id } } })),
  });
}

export function useReverseTransaction(id: string): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (reason) =>
      getData(
        api.POST(`${TRANSACTION_PATH}/reverse`, {
          params: { path: { companyId, id } },
          body: { reason },
        }),
      ),
  });
}
