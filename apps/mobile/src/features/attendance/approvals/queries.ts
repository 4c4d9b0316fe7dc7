import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApprovalCounts } from '@workforce/domain/attendance/approvals/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';
import { shiftResultMeta } from '../shifts/queries';

/** Needs `attendance: read`. */
export function useApprovalCounts(): UseQueryResult<ApprovalCounts> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useQuery({
    queryKey: [companyId, 'approvalCounts'],
    meta: {
      entities: [...shiftResultMeta.entities, 'overtime_decisions', 'correction_requests'],
    },
    queryFn: () => getData(api.GET('/companies/{companyId}/approval-counts', { params })),
  });
}
