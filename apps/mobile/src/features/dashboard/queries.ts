import type { DashboardCard } from '@workforce/domain/dashboard/schemas';
import { mapPage } from '@workforce/domain/pagination';
import { getData } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../../api/pagedQuery';
import { ALL_COMPANIES } from '../../api/queryClient';
import { useSession } from '../auth/session/sessionContext';

export function useDashboardCards(): PagedQuery<DashboardCard & { id: string }> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: [ALL_COMPANIES, 'dashboard'],
    meta: {
      entities: [
        'companies',
        'members',
        'memberships',
        'employees',
        'shifts',
        'check_ins',
        'attendance_adjustments',
        'alerts',
        'payroll_periods',
        'bank_accounts',
        'exchange_rates',
      ],
    },
    async fetchPage(cursor) {
      const page = await getData(api.GET('/dashboard', { params: { query: { cursor } } }));
      return mapPage(page, (card) => ({ ...card, id: card.companyId }));
    },
  });
}
