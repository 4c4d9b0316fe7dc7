import type { ListedCheckIn } from '@workforce/domain/attendance/checkInSchemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export function useUnscheduledCheckIns(employeeId: string): PagedQuery<ListedCheckIn> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'unscheduledCheckIns', employeeId],
    meta: { entities: ['check_ins', 'shifts'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/check-ins', {
          params: { path: { companyId }, query: { employeeId, hasShift: 'false', cursor } },
        }),
      ),
  });
}
