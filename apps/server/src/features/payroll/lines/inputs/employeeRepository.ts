import type { WithholdingNotice } from '@workforce/domain/employees/infonavitCredit';
import { NotFoundError } from '@workforce/domain/errors';
import { mapPage, type Page, type SearchQuery } from '@workforce/domain/pagination';
import type { LineInput } from '@workforce/domain/payroll/engine/lineInput';
import type { LineAmounts, PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { WageZone } from '@workforce/domain/projects/plantSchemas';
import { sql, type RawBuilder } from 'kysely';
import type { CompanyContext } from '../../../../database/context';
import { fetchPage } from '../../../../database/pagination';
import { matchSearchWords } from '../../../../database/search';
import { selectEmployments } from '../../../employees/employment/selectEmployments';
import { isEmployedInPeriod, isInScope, type InputScope } from './scope';

/** Bounds the memory of a calculation, and the time for which it holds the event loop. */
const BATCH_SIZE = 200;

/** The columns of a line that are not calculated. */
export type LineHeader = Omit<PayrollLine, keyof LineAmounts> & { searchText: string };

export interface EmployeeRow extends Pick<
  LineInput,
  'employments' | 'wages' | 'workDaysPerWeek' | 'appliesSubsidy'
> {
  header: Omit<LineHeader, 'hireDate'>;
  projectWageZone: WageZone | null;
  notices: WithholdingNotice[] | null;
}

// Correlated subqueries, because a join is planned as quadratic until a new roster is analyzed.
function selectEmployeeRows(scope: InputScope): RawBuilder<EmployeeRow> {
  const { period } = scope;
  return sql`
    select
      json_build_object(
        'id', get_payroll_line_id(${period.id}, employees.id), 'periodId', ${period.id}::uuid,
        'employeeId', employees.id, 'employeeName', name, 'employeeNumber', employee_number,
        'searchText', search_text, 'curp', curp, 'rfc', rfc, 'nss', nss
      ) as header,
      ${selectEmployments()} as employments,
      work_days_per_week,
      applies_subsidy,
      case when infonavit_credit_type is not null then jsonb_build_object(
        'type', infonavit_credit_type,
        'value', infonavit_credit_value::text,
        'startDate', infonavit_start_date
      ) || earlier_infonavit_notices end as notices,
      (
        select coalesce(json_agg(
          json_build_object('validFrom', valid_from, 'dailyWage', daily_wage::text)
          order by valid_from desc
        ), '[]')
        from employee_wages
        where company_id = employees.company_id and employee_id = employees.id
      ) as wages,
      (
        select wage_zone
        from projects
        join plants on plants.company_id = projects.company_id and plants.id = plant_id
        where projects.company_id = employees.company_id and projects.id = (
          select project_id from get_assignment_on_date(
            employees.company_id, employees.id, least(${period.end}, employees.termination_date)
          )
        )
      ) as project_wage_zone
    from employees, lateral (
      select * from employee_identities
      where company_id = employees.company_id and id = employees.id
      limit 1
    ) as identity
    where ${isEmployedInPeriod(period)} and ${isInScope(scope, 'employees.id')}
    order by search_text, employees.id
  `;
}

export async function* readEmployeeBatches(
  { db }: CompanyContext,
  scope: InputScope,
): AsyncGenerator<EmployeeRow[]> {
  await sql`declare payroll_employees no scroll cursor for ${selectEmployeeRows(scope)}`.execute(
    db,
  );
  const fetchBatch = sql<EmployeeRow>`fetch ${sql.lit(BATCH_SIZE)} from payroll_employees`;
  let rows: EmployeeRow[];
  do {
    ({ rows } = await fetchBatch.execute(db));
    yield rows;
  } while (rows.length === BATCH_SIZE);
  await sql`close payroll_employees`.execute(db);
}

/** Its order and cursors are those of `listStoredLines`. */
export async function listEmployeeIds(
  { db }: CompanyContext,
  period: PayrollPeriod,
  { search, ...pageQuery }: SearchQuery,
): Promise<Page<string>> {
  const query = db
    .selectFrom('employees')
    .select(['searchText', 'id'])
    .where(isEmployedInPeriod(period))
    .where(matchSearchWords('searchText', search));
  return mapPage(await fetchPage(query, pageQuery, ['searchText', 'id']), ({ id }) => id);
}

/** Works for a draft too, whose lines are not stored. */
export async function getLineEmployeeId(
  { db }: CompanyContext,
  period: PayrollPeriod,
  lineId: string,
): Promise<string> {
  const employee = await db
    .selectFrom('employees')
    .select('id')
    .where(isEmployedInPeriod(period))
    .where(sql`get_payroll_line_id(${period.id}, id)`, '=', lineId)
    .executeTakeFirst();
  if (!employee) throw new NotFoundError('payroll line', lineId);
  return employee.id;
}
