import type {
  ScheduleOverlap,
  ScheduleRun,
} from '@workforce/domain/attendance/schedules/runSchemas';
import { getData } from '../../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../../api/pagedQuery';
import { useCompanyApi } from '../../../companies/companyContext';

export function useScheduleRuns(): PagedQuery<ScheduleRun> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'scheduleRuns'],
    meta: { entities: ['schedule_runs'], isPersisted: false },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/schedule-runs', {
          params: { path: { companyId }, query: { cursor } },
        }),
      ),
  });
}

export function useScheduleOverlaps(): PagedQuery<ScheduleOverlap> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'scheduleOverlaps'],
    meta: { entities: ['schedule_exceptions', 'employees'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/schedule-overlaps', {
          params: { path: { companyId }, query: { cursor } },
        }),
      ),
  });
}
