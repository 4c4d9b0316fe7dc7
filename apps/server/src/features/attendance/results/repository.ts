import type { AttendanceRecords } from '@workforce/domain/attendance/results/records';
import {
  createWorkCalendar,
  expandToWeeks,
  type DateRange,
  type WorkCalendar,
} from '@workforce/domain/attendance/results/workCalendar';
import { addDays, type LocalDate } from '@workforce/domain/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { CompanyContext } from '../../../database/context';
import { selectEmployments } from '../../employees/employment/selectEmployments';
import { isEmployeeRow } from '../../employees/isEmployeeRow';
import { listCompanyHolidays } from '../holidays/repository';
import { parseRecords, type StoredRecords } from './storedRecords';

export async function loadWorkCalendar(
  context: Pick<CompanyContext, 'db' | 'companyId'>,
  range: DateRange,
): Promise<WorkCalendar> {
  const holidays = await listCompanyHolidays(context, expandToWeeks(range));
  return createWorkCalendar(
    range,
    holidays.map(({ date }) => date),
  );
}

export function selectEpochMinute(column: string): RawBuilder<number> {
  return sql`floor(date_part('epoch', ${sql.ref(column)}) / 60)::integer`;
}

/**
 * Work can continue into the day after `range`. The rest of its last week tells only whether that week
 * has a schedule, and so is left out if an earlier shift already does.
 */
function selectLastShiftDate(range: DateRange): RawBuilder<LocalDate> {
  const { startDate, endDate } = expandToWeeks({ ...range, startDate: range.endDate });
  return sql`case when exists (
    select from shifts
    where ${isEmployeeRow} and starts_at between ${`${addDays(startDate, -2)}T00:00Z`} and ${`${addDays(endDate, 3)}T00:00Z`}
      and date - greatest(${startDate}, employees.hire_date) >= 0
      and date - least(${range.endDate}, employees.termination_date) <= 0
    offset 0
  ) then ${range.endDate}::date else ${endDate} end + 1`;
}

/**
 * The records of the enclosing query's row of `employees`, in the weeks of `range`. Correlated
 * subqueries on the employee's indexes stay linear whatever the planner's statistics say.
 */
export function selectAttendanceRecords(range: DateRange): RawBuilder<StoredRecords> {
  const { startDate, endDate } = expandToWeeks(range);
  // Covers every time zone, and work that continues from the day before or into the day after.
  const earliestInstant = `${addDays(startDate, -2)}T00:00Z`;
  const latestInstant = `${addDays(endDate, 3)}T00:00Z`;
  return sql`json_build_object(
    'employments', ${selectEmployments()},
    'shifts', array(
      select json_build_array(
        id, plant_id, date, left(start_time::text, 5), left(end_time::text, 5), breaks,
        ${selectEpochMinute('startsAt')}, ${selectEpochMinute('endsAt')}, status,
        ${selectEpochMinute('checkInAt')}, ${selectEpochMinute('checkOutAt')}, away_minutes, is_adjusted
      )
      from shift_attendance
      where ${isEmployeeRow} and starts_at between ${earliestInstant} and ${latestInstant}
        and date - ${startDate}::date >= 0 and date - (${selectLastShiftDate(range)}) <= 0
      order by starts_at
    ),
    'followsScheduledWeek', exists (
      select from shifts
      where ${isEmployeeRow} and starts_at between ${`${addDays(startDate, -9)}T00:00Z`} and ${`${addDays(startDate, 2)}T00:00Z`}
        and ${startDate}::date - date between 1 and 7
      -- Keeps the planner from hashing the shifts of every employee instead.
      offset 0
    ),
    'unscheduledCheckIns', (
      select coalesce(json_agg(check_in), '[]') from (
        select
          plant_id as "plantId", kind, ${selectEpochMinute('at')} as at,
          local_time::date as date, to_char(local_time, 'HH24:MI') as time
        from reviewed_check_ins as record, lateral (
          select record.at at time zone time_zone as local_time
          from plants
          where company_id = record.company_id and id = record.plant_id
          limit 1
        ) as plant
        where ${isEmployeeRow} and shift_id is null and is_counted
          and record.at between ${earliestInstant} and ${latestInstant}
        order by record.at, kind
      ) as check_in
    ),
    'unscheduledAdjustments', (
      select coalesce(json_agg((
        select json_object_agg(field, json_build_object(
          'plantId', id, 'kind', kind, 'at', ${selectEpochMinute('at')},
          'date', (at at time zone time_zone)::date, 'time', to_char(at at time zone time_zone, 'HH24:MI')
        ))
        from plants, (
          values ('checkIn', 'in', check_in_at), ('checkOut', 'out', check_out_at)
        ) as event (field, kind, at)
        where company_id = adjustment.company_id and id = adjustment.plant_id
      ) order by sequence_number desc), '[]')
      from attendance_adjustments as adjustment
      where ${isEmployeeRow} and shift_id is null and date between ${startDate} and ${addDays(endDate, 1)}
    ),
    'leaves', (
      select coalesce(json_agg(leave), '[]') from (
        select type, counted_dates as "countedDates"
        from leaves
        where ${isEmployeeRow} and status = 'approved'
          -- The subtraction keeps the planner off the index of every employee's start_date.
          and end_date >= ${startDate} and ${endDate}::date - start_date >= 0
      ) as leave
    ),
    'overtimeDecisions', (
      select coalesce(json_agg(decision), '[]') from (
        select date, proposed_minutes as "proposedMinutes", approved_minutes as "approvedMinutes"
        from overtime_decisions
        where ${isEmployeeRow} and date between ${startDate} and ${endDate}
        order by sequence_number desc
      ) as decision
    )
  )`;
}

export async function listAttendanceRecords(
  { db, companyId }: Pick<CompanyContext, 'db' | 'companyId'>,
  employeeIds: string[],
  range: DateRange,
): Promise<{ employeeId: string; records: AttendanceRecords }[]> {
  const rows = await db
    .selectFrom('employees')
    .select(['id as employeeId', selectAttendanceRecords(range).as('records')])
    .where('companyId', '=', companyId)
    .where(sql<boolean>`id = any (${employeeIds})`)
    .execute();
  return rows.map(({ employeeId, records }) => ({ employeeId, records: parseRecords(records) }));
}

export interface PlantLabel {
  plantId: string;
  plantName: string;
  timeZone: string;
}

export function listPlantLabels({ db, companyId }: CompanyContext): Promise<PlantLabel[]> {
  return db
    .selectFrom('plants')
    .select(['id as plantId', 'name as plantName', 'timeZone'])
    .where('companyId', '=', companyId)
    .execute();
}
