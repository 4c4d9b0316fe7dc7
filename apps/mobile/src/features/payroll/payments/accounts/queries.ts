import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  PayingAccount,
  PayingAccountSettings,
} from '@workforce/domain/payroll/payments/payingAccounts';
import { getData } from '../../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../../api/pagedQuery';
import { useCompanyApi } from '../../../companies/companyContext';

const ACCOUNTS_PATH = '/companies/{companyId}/paying-accounts';

export function usePayingAccounts(): PagedQuery<PayingAccount> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'payingAccounts'],
    meta: { entities: ['paying_accounts', 'bank_accounts'] },
    fetchPage: () => getData(api.GET(ACCOUNTS_PATH, { params: { path: { companyId } } })),
  });
}

export function useSetPayingAccount(
  id: string,
): UseMutationResult<PayingAccount, Error, PayingAccountSettings> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(api.PUT(`${ACCOUNTS_PATH}/{id}`, { params: { path: { companyId, id } }, body })),
  });
}
