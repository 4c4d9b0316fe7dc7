import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AttendanceDay } from '@workforce/domain/attendance/results/schemas';
import { expandToWeeks } from '@workforce/domain/attendance/results/workCalendar';
import type {
  DayHeadcount,
  EmployeeWeek,
  WeekFilter,
} from '@workforce/domain/attendance/week/schemas';
import { addDays, getLocalDate } from '@workforce/domain/calendar';
import type { Company } from '@workforce/domain/companies/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useSession } from '../../auth/session/sessionContext';
import { useCompanyApi } from '../../companies/companyContext';
import { dayResultMeta } from '../shifts/queries';

const UPCOMING_DAY_COUNT = 28;

export function useEmployeeWeeks(filter: WeekFilter, search: string): PagedQuery<EmployeeWeek> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'employeeWeeks', { ...filter, search }],
    meta: dayResultMeta,
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/employee-weeks', {
          params: { path: { companyId }, query: { ...filter, search, cursor } },
        }),
      ),
  });
}

export function useWeekHeadcounts(filter: WeekFilter): UseQueryResult<DayHeadcount[]> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'weekHeadcounts', filter],
    meta: { entities: ['shifts', 'leaves', 'holidays'] },
    async queryFn() {
      const params = { path: { companyId }, query: filter };
      return (await getData(api.GET('/companies/{companyId}/week-headcounts', { params }))).items;
    },
  });
}

/** From yesterday, whose shift may be in progress, through the fourth week after this one. */
export function useUpcomingDays(
  { id: companyId, timeZone }: Company,
  employeeId: string,
): UseQueryResult<AttendanceDay[]> {
  const { api } = useSession();
  return useQuery({
    // The key has no date, so that an offline launch on a later day finds this response.
    queryKey: [companyId, 'upcomingDays', employeeId],
    // Without `check_ins`: for a supervisor, each colleague's would refetch it.
    meta: { entities: ['shifts', 'leaves', 'holidays', 'plants'] },
    async queryFn() {
      const today = getLocalDate(new Date(), timeZone);
      const { endDate } = expandToWeeks({
        startDate: today,
        endDate: addDays(today, UPCOMING_DAY_COUNT),
      });
      const query = { employeeId, startDate: addDays(today, -1), endDate };
      const params = { path: { companyId }, query };
      return (await getData(api.GET('/companies/{companyId}/attendance-days', { params }))).items;
    },
  });
}
