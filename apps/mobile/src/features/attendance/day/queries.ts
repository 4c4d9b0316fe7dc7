import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PlantAttendance } from '@workforce/domain/attendance/day/schemas';
import type { LocalDate } from '@workforce/domain/calendar';
import { getData } from '../../../api/client';
import { fetchAllPages } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';
import { shiftResultMeta, type ShiftFilter } from '../shifts/queries';

export interface DayFilter extends Pick<ShiftFilter, 'includeInProgress' | 'plantId'> {
  date: LocalDate;
}

export function usePlantAttendance(filter: DayFilter): UseQueryResult<PlantAttendance[]> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'plantAttendance', filter],
    meta: shiftResultMeta,
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(
          api.GET('/companies/{companyId}/plant-attendance', {
            params: { path: { companyId }, query: { ...filter, cursor } },
          }),
        ),
      ),
  });
}
