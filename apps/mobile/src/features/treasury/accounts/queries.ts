import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Entity } from '@workforce/domain/entities';
import { mapPage, MAX_PAGE_SIZE } from '@workforce/domain/pagination';
import { formatAccountName } from '@workforce/domain/treasury/accountName';
import type {
  BankAccount,
  BankAccountChanges,
  NewBankAccount,
} from '@workforce/domain/treasury/accountSchemas';
import { getData } from '../../../api/client';
import { fetchAllPages, usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import type { NamedRecord } from '../../../ui/query/RecordSheet';
import { useCompanyApi } from '../../companies/companyContext';
import { assertSavedAsSent } from '../assertSavedAsSent';

const ACCOUNTS_PATH = '/companies/{companyId}/bank-accounts';
const ACCOUNT_PATH = `${ACCOUNTS_PATH}/{id}`;

const entities: Entity[] = ['bank_accounts', 'bank_transactions', 'disbursements'];

export type AccountOption = NamedRecord & Pick<BankAccount, 'availableBalance' | 'currency'>;

/** All of the company's accounts. */
export function useBankAccounts(): UseQueryResult<BankAccount[]> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'bankAccounts'],
    meta: { entities },
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(
          api.GET(ACCOUNTS_PATH, {
            params: { path: { companyId }, query: { cursor, limit: MAX_PAGE_SIZE } },
          }),
        ),
      ),
  });
}

/** Looks in the list of accounts, whose request does not wait for `accountId` to be known. */
export function useListedAccount(accountId: string | undefined): BankAccount | undefined {
  return useBankAccounts().data?.find(({ id }) => id === accountId);
}

export function useAccountOptions(search: string): PagedQuery<AccountOption> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'bankAccounts', { search }],
    meta: { entities },
    async fetchPage(cursor) {
      const page = await getData(
        api.GET(ACCOUNTS_PATH, { params: { path: { companyId }, query: { cursor, search } } }),
      );
      return mapPage(page, (account) => ({ ...account, name: formatAccountName(account) }));
    },
  });
}

export function useBankAccount(id: string): UseQueryResult<BankAccount> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'bankAccounts', id],
    meta: { entities },
    queryFn: () => getData(api.GET(ACCOUNT_PATH, { params: { path: { companyId, id } } })),
  });
}

export function useCreateBankAccount(): UseMutationResult<BankAccount, Error, NewBankAccount> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    async mutationFn(body) {
      const params = { path: { companyId } };
      const account = await getData(api.POST(ACCOUNTS_PATH, { params, body }));
      assertSavedAsSent({ ...account, amount: account.openingBalance }, { amount: body.balance });
      return account;
    },
  });
}

export function useUpdateBankAccount(): UseMutationResult<
  BankAccount,
  Error,
  BankAccountChanges & { id: string }
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      getData(api.PATCH(ACCOUNT_PATH, { params: { path: { companyId, id } }, body })),
  });
}
