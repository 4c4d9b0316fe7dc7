import {
  MAX_LEAVE_DAYS,
  type Leave,
  type LeavePeriod,
  type LeaveQuery,
} from '@workforce/domain/attendance/leaves/schemas';
import { addDays } from '@workforce/domain/calendar';
import { NotFoundError } from '@workforce/domain/errors';
import type { Page } from '@workforce/domain/pagination';
import { sql, type Insertable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { CompanyContext } from '../../../database/context';
import { fetchPage } from '../../../database/pagination';
import type { DB, Leaves } from '../../../database/schema.generated';
import { matchSearchWords } from '../../../database/search';

export type CompanyScope = Pick<CompanyContext, 'db' | 'companyId'>;

/** Serializes the company's writes to leave and vacation balances. Take it before `lockSchedule`. */
export async function lockLeaves({ db, companyId }: CompanyScope): Promise<void> {
  await sql`select lock_leaves(${companyId})`.execute(db);
}

function selectLeaves({ db, companyId }: CompanyScope): SelectQueryBuilder<DB, 'leaves', Leave> {
  const employeeName = sql<string>`(
    select name from employees where company_id = leaves.company_id and id = leaves.employee_id
  )`;
  return db
    .selectFrom('leaves')
    .selectAll()
    .select(employeeName.as('employeeName'))
    .where('companyId', '=', companyId)
    .$castTo<Leave>();
}

export function listLeaves(context: CompanyContext, filter: LeaveQuery): Promise<Page<Leave>> {
  const { employeeId, plantId, search, status, type, startDate, endDate } = filter;
  let query = selectLeaves(context);
  if (employeeId) query = query.where('employeeId', '=', employeeId);
  if (status) query = query.where('status', '=', status);
  if (type) query = query.where('type', '=', type);
  if (endDate) query = query.where('startDate', '<=', endDate);
  if (startDate) {
    // The second condition limits the index scan.
    query = query
      .where('endDate', '>=', startDate)
      .where('startDate', '>', addDays(startDate, -MAX_LEAVE_DAYS));
  }
  if (search || plantId) {
    const isAtPlant = sql`project_id in (
      select id from projects where company_id = ${context.companyId} and plant_id = ${plantId}
    )`;
    // `is true` makes it one hashed set, and never a join planned for a company without statistics.
    query = query.where(sql<boolean>`(employee_id in (
      select id from employees
      where company_id = ${context.companyId} and ${matchSearchWords('searchText', search)}
        and ${plantId ? isAtPlant : sql.lit(true)}
    )) is true`);
  }
  return fetchPage(query, filter, ['startDate', 'id'], filter.order);
}

export function listLeavesById(context: CompanyScope, leaveIds: string[]): Promise<Leave[]> {
  return selectLeaves(context)
    .where(sql<boolean>`id = any (${leaveIds})`)
    .orderBy('startDate')
    .execute();
}

export async function getLeave(context: CompanyScope, leaveId: string): Promise<Leave> {
  const [leave] = await listLeavesById(context, [leaveId]);
  if (!leave) throw new NotFoundError('leave', leaveId);
  return leave;
}

/** The requested and approved leaves that share a day with one of `periods`, for its employee. */
export function listOverlappingLeaves(
  context: CompanyScope,
  periods: LeavePeriod[],
): Promise<Leave[]> {
  return selectLeaves(context)
    .where(sql<boolean>`employee_id = any (${periods.map(({ employeeId }) => employeeId)})`)
    .where('status', 'in', ['requested', 'approved'])
    .where(
      sql<boolean>`exists (
        select from json_to_recordset(${JSON.stringify(periods)})
          as period ("employeeId" uuid, "startDate" date, "endDate" date)
        where "employeeId" = employee_id and "startDate" <= end_date and "endDate" >= start_date
      )`,
    )
    .orderBy('startDate')
    .execute();
}

/** The caller is the requester. */
export async function insertLeave(
  { db, companyId }: CompanyContext,
  fields: Omit<Insertable<Leaves>, 'companyId'>,
): Promise<void> {
  await db
    .insertInto('leaves')
    .values({ ...fields, companyId })
    .execute();
}

/** Also saves the caller's name and the time, in the two columns of `action`. */
export async function updateLeaves(
  { db, companyId, now }: CompanyContext,
  leaveIds: string[],
  action: 'decided' | 'cancelled' | 'shortened',
  changes: Updateable<Leaves>,
): Promise<void> {
  await db
    .updateTable('leaves')
    .set(changes)
    .set(`${action}ByName`, sql<string>`get_current_user_name()`)
    .set(`${action}At`, now.toISOString())
    .where('companyId', '=', companyId)
    .where(sql<boolean>`id = any (${leaveIds})`)
    .execute();
}

export async function updateCountedDates(
  { db, companyId }: CompanyScope,
  leaves: Pick<Leave, 'id' | 'countedDates'>[],
): Promise<void> {
  const datesById = Object.fromEntries(leaves.map(({ id, countedDates }) => [id, countedDates]));
  const newDates = sql`array(
    select jsonb_array_elements_text(${JSON.stringify(datesById)}::jsonb -> id::text)::date
  )`;
  await sql`
    update leaves set counted_dates = ${newDates}
    where company_id = ${companyId} and id = any (${Object.keys(datesById)})
      and counted_dates <> ${newDates}
  `.execute(db);
}
