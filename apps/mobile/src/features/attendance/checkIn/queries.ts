import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ListedCheckIn } from '@workforce/domain/attendance/checkInSchemas';
import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import { addDays, getLocalDate } from '@workforce/domain/calendar';
import type { Company } from '@workforce/domain/companies/schemas';
import { MAX_PAGE_SIZE } from '@workforce/domain/pagination';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { getData } from '../../../api/client';
import { fetchAllPages } from '../../../api/pagedQuery';
import { useSession } from '../../auth/session/sessionContext';

const CACHED_PAST_DAY_COUNT = 2;
const CACHED_FUTURE_DAY_COUNT = 30;

export type LastCheckIn = Omit<ListedCheckIn, 'employeeName'>;

/** Everything that the check-in screen needs offline. */
export interface CheckInData {
  plants: Plant[];
  /** The employee's own, earliest first. */
  shifts: Shift[];
  lastCheckIn: LastCheckIn | undefined;
}

interface CheckInDataQuery extends Pick<
  UseQueryResult<CheckInData>,
  'data' | 'error' | 'isPaused'
> {
  refetch(): Promise<unknown>;
}

function useAllPlants({ id: companyId }: Company): UseQueryResult<Plant[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [companyId, 'allPlants'],
    meta: { entities: ['plants'] },
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(
          api.GET('/companies/{companyId}/plants', {
            params: { path: { companyId }, query: { cursor, limit: MAX_PAGE_SIZE } },
          }),
        ),
      ),
  });
}

function useUpcomingShifts({
  id: companyId,
  employeeId,
  timeZone,
}: Company): UseQueryResult<Shift[]> {
  const { api } = useSession();
  return useQuery({
    // The key has no date, so that tomorrow's launch finds today's response.
    queryKey: [companyId, 'upcomingShifts'],
    meta: { entities: ['shifts', 'leaves', 'correction_requests'] },
    async queryFn() {
      const today = getLocalDate(new Date(), timeZone);
      const filter = {
        employeeId: employeeId ?? undefined,
        startDate: addDays(today, -CACHED_PAST_DAY_COUNT),
        endDate: addDays(today, CACHED_FUTURE_DAY_COUNT),
      };
      const shifts = await fetchAllPages((cursor) =>
        getData(
          api.GET('/companies/{companyId}/shifts', {
            params: { path: { companyId }, query: { ...filter, cursor } },
          }),
        ),
      );
      return shifts.reverse();
    },
  });
}

function getLastCheckInKey(companyId: string): string[] {
  return [companyId, 'lastCheckIn'];
}

function useLastCheckIn({
  id: companyId,
  employeeId,
}: Company): UseQueryResult<LastCheckIn | null> {
  const { api } = useSession();
  return useQuery({
    queryKey: getLastCheckInKey(companyId),
    // Colleagues' check-ins must not refetch it. The screen refetches it when it gains focus.
    meta: { entities: [] },
    async queryFn() {
      const query = { employeeId: employeeId ?? undefined, limit: 1 };
      const { items } = await getData(
        api.GET('/companies/{companyId}/check-ins', { params: { path: { companyId }, query } }),
      );
      return items[0] ?? null;
    },
  });
}

/** Keeps an uploaded check-in on screen from when it leaves the queue until the next refetch. */
export function cacheLastCheckIn(
  queryClient: QueryClient,
  companyId: string,
  checkIn: LastCheckIn,
): void {
  queryClient.setQueryData(getLastCheckInKey(companyId), checkIn);
}

/** The user must be an employee of `company`. */
export function useCheckInData(company: Company): CheckInDataQuery {
  const plants = useAllPlants(company);
  const shifts = useUpcomingShifts(company);
  const lastCheckIn = useLastCheckIn(company);
  const queries = [plants, shifts, lastCheckIn];
  return {
    data:
      plants.data && shifts.data && lastCheckIn.data !== undefined
        ? { plants: plants.data, shifts: shifts.data, lastCheckIn: lastCheckIn.data ?? undefined }
        : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    isPaused: queries.some((query) => query.isPaused),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
