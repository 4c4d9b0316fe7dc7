import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CfoDashboard, DashboardScope, InvoicedRankings } from '@workforce/domain/cfo/schemas';
import type { Entity } from '@workforce/domain/entities';
import { getData } from '../../api/client';
import { ALL_COMPANIES } from '../../api/queryClient';
import { useSession } from '../auth/session/sessionContext';

const scopeEntities: Entity[] = ['companies', 'members', 'memberships'];
export const invoiceEntities: Entity[] = [...scopeEntities, 'invoices', 'invoice_settlements'];
export const cashEntities: Entity[] = [
  ...scopeEntities,
  'bank_accounts',
  'bank_transactions',
  'exchange_rates',
];

export function useCfoDashboard(scope: DashboardScope): UseQueryResult<CfoDashboard> {
  const { api } = useSession();
  return useQuery({
    queryKey: [scope.companyId ?? ALL_COMPANIES, 'cfoDashboard', scope.asOf],
    meta: { entities: [...invoiceEntities, ...cashEntities] },
    queryFn: () => getData(api.GET('/cfo-dashboard', { params: { query: scope } })),
  });
}

export function useInvoicedRankings(scope: DashboardScope): UseQueryResult<InvoicedRankings> {
  const { api } = useSession();
  return useQuery({
    queryKey: [scope.companyId ?? ALL_COMPANIES, 'invoicedRankings', scope.asOf],
    meta: { entities: invoiceEntities },
    queryFn: () =>
      getData(api.GET('/cfo-dashboard/invoiced-rankings', { params: { query: scope } })),
  });
}
