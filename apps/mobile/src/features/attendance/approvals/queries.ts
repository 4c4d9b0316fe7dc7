import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApprovalCounts } from '@workforce/domain/attendance/approvals/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

/** Needs `attendance: read`. */
export function useApprovalCounts(): UseQueryResult<ApprovalCounts> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useQuery({
    queryKey: [companyId, 'approvalCounts'],
    meta: {
      entities: [
        'leaves',
        'correction_requests',
        'check_ins',
        'check_in_reviews',
        'overtime_candidates',
      ],
    },
    queryFn: () => getData(api.GET('/companies/{companyId}/approval-counts', { params })),
  });
}
