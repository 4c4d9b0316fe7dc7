import { useQuery, type QueryMeta, type UseQueryResult } from '@tanstack/react-query';
import type {
  DayRecord,
  HistoryDay,
  HistoryWeek,
} from '@workforce/domain/attendance/history/schemas';
import type { LocalDate } from '@workforce/domain/calendar';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';
import { dayResultMeta } from '../shifts/queries';

const recordMeta: QueryMeta = { entities: [...dayResultMeta.entities, 'correction_requests'] };

/** One row of the list: a week's totals, or one of its days. */
export interface HistoryItem {
  id: string;
  week: Omit<HistoryWeek, 'days'>;
  day?: HistoryDay;
}

function listWeekItems({ days, ...week }: HistoryWeek): HistoryItem[] {
  return [
    { id: `week ${week.startDate}`, week },
    ...days.map((day) => ({ id: day.date, week, day })),
  ];
}

export function useHistoryItems(employeeId: string): PagedQuery<HistoryItem> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'attendanceHistory', employeeId],
    meta: recordMeta,
    async fetchPage(cursor) {
      const { items, nextCursor } = await getData(
        api.GET('/companies/{companyId}/attendance-history', {
          params: { path: { companyId }, query: { employeeId, cursor } },
        }),
      );
      return { items: items.flatMap(listWeekItems), nextCursor };
    },
  });
}

export function useDayRecord(employeeId: string, date: LocalDate): UseQueryResult<DayRecord> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'dayRecord', employeeId, date],
    meta: recordMeta,
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/attendance-history/{date}', {
          params: { path: { companyId, date }, query: { employeeId } },
        }),
      ),
  });
}
