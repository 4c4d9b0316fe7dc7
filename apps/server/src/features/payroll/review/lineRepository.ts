import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { LineFacts } from '@workforce/domain/payroll/review/rules';
import { sql, type Expression } from 'kysely';
import type { CompanyContext } from '../../../database/context';
import { streamBatches } from '../../../database/streamRows';
import { lineConditions } from '../lines/lineConditions';

const BATCH_SIZE = 1000;
/** A line older than this says nothing about today's pay. */
const COMPARISON_DAY_COUNT = 45;

export interface LineRow extends Omit<
  LineFacts,
  'previousNet' | 'hasUnderageOvertime' | 'attendanceDates'
> {
  lineId: string;
  employeeId: string;
  name: string;
  employeeNumber: string;
  searchText: string;
  curp: string | null;
}

/**
 * By employee id, the net of the latest earlier line in the same pay group. In one pass, because a
 * lookup by employee and period is quadratic with stale statistics.
 */
export async function getPreviousNets(
  { db, companyId }: CompanyContext,
  { kind, payGroupId, start }: PayrollPeriod,
): Promise<Map<string, string>> {
  if (kind !== 'ordinary') return new Map();
  const periodIds = sql`array(
    select id from payroll_periods
    where company_id = ${companyId} and kind = 'ordinary' and pay_group_id = ${payGroupId}
      and status <> 'draft'
      and start_date between ${start}::date - ${COMPARISON_DAY_COUNT}::integer and ${start}::date - 1
    order by start_date desc
  )`;
  const { rows } = await sql<{ employeeId: string; net: string }>`
    select distinct on (employee_id) employee_id, net from payroll_lines
    where company_id = ${companyId} and period_id = any (${periodIds})
    order by employee_id, array_position(${periodIds}, period_id)
  `.execute(db);
  return new Map(rows.map(({ employeeId, net }) => [employeeId, net]));
}

/** By name. The identifiers are today's, so a correction shows without another Calculate. */
export function streamLineRows(
  { db, companyId }: CompanyContext,
  period: PayrollPeriod,
  condition: Expression<boolean>,
): AsyncGenerator<LineRow[]> {
  const query = sql<LineRow>`
    select
      id as line_id, employee_id, employee_name as name, employee_number, search_text, net,
      exceeds_maximum, identity.*,
      ${lineConditions.belowMinimumWage} as is_below_minimum_wage,
      ${lineConditions.shortfall} as has_shortfall,
      ${lineConditions.entered} as has_entered_values,
      revisions <> '[]' as has_adjustment
    from payroll_lines as line, lateral (
      select curp, nss, clabe from employee_identities
      where company_id = line.company_id and id = line.employee_id
      limit 1
    ) as identity
    where company_id = ${companyId} and period_id = ${period.id} and ${condition}
    order by search_text, employee_id
  `;
  return streamBatches(db, query, BATCH_SIZE);
}

/** Those of `lineIds` that pay overtime. */
export async function listOvertimeLineIds(
  { db, companyId }: CompanyContext,
  lineIds: string[],
): Promise<string[]> {
  if (lineIds.length === 0) return [];
  const { rows } = await sql<{ id: string }>`
    select id from payroll_lines, json_to_recordset(items) as item (concept text)
    where company_id = (select ${companyId}::uuid) and id = any (${lineIds})
      and concept in ('doubleOvertime', 'tripleOvertime')
  `.execute(db);
  return rows.map(({ id }) => id);
}

/** The registrations of the period's lines that have no risk premium and state tax. */
export async function countRegistrationsWithoutRates(
  { db, companyId }: CompanyContext,
  periodId: string,
): Promise<number> {
  const { rows } = await sql`
    select registration_id from payroll_lines where company_id = ${companyId} and period_id = ${periodId}
    except
    select registration_id from registration_rates where company_id = ${companyId}
  `.execute(db);
  return rows.length;
}
