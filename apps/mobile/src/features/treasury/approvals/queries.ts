import { MAX_PAGE_SIZE } from '@workforce/domain/pagination';
import type { PendingApproval } from '@workforce/domain/treasury/disbursementSchemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { ALL_COMPANIES } from '../../../api/queryClient';
import { useSession } from '../../auth/session/sessionContext';

/** Empty for a user who approves in no company. */
export function usePendingApprovals(): PagedQuery<PendingApproval> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: [ALL_COMPANIES, 'pendingApprovals'],
    meta: { entities: ['disbursements', 'listed_taxpayers', 'memberships'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/pending-approvals', { params: { query: { cursor, limit: MAX_PAGE_SIZE } } }),
      ),
  });
}
