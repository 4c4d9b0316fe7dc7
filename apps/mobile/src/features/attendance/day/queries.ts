import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  Attendee,
  AttendeeQuery,
  PlantAttendance,
  PlantShiftKey,
} from '@workforce/domain/attendance/day/schemas';
import type { LocalDate } from '@workforce/domain/calendar';
import { MAX_PAGE_SIZE } from '@workforce/domain/pagination';
import { getData } from '../../../api/client';
import { fetchAllPages, usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';
import { shiftResultMeta } from '../shifts/queries';

// Every check-in changes these queries, so one on a hidden screen waits until that screen shows.

interface DayFilter extends Partial<PlantShiftKey> {
  date: LocalDate;
  includeInProgress?: 'true';
}

export function usePlantAttendance(filter: DayFilter): UseQueryResult<PlantAttendance[]> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'plantAttendance', filter],
    meta: shiftResultMeta,
    enabled: useIsFocused(),
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(
          api.GET('/companies/{companyId}/plant-attendance', {
            params: { path: { companyId }, query: { ...filter, limit: MAX_PAGE_SIZE, cursor } },
          }),
        ),
      ),
  });
}

export function useAttendees(
  filter: Omit<AttendeeQuery, 'limit' | 'cursor'>,
): PagedQuery<Attendee> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'attendees', filter],
    meta: shiftResultMeta,
    enabled: useIsFocused(),
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/shift-attendees', {
          params: { path: { companyId }, query: { ...filter, cursor } },
        }),
      ),
  });
}
