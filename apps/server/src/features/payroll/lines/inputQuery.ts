import type { LineInput } from '@workforce/domain/payroll/engine/lineInput';
import type { LineAmounts, PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { sql, type Expression, type RawBuilder } from 'kysely';

/** The columns of a line that are not calculated. */
export type LineHeader = Omit<PayrollLine, keyof LineAmounts> & { searchText: string };

export type InputRow = LineHeader & { input: LineInput };

/** True for the rows of `employees` that get a line in `period`. */
export function isEmployedInPeriod(period: PayrollPeriod): Expression<boolean> {
  return sql`(
    employees.company_id = ${period.companyId}
    and employees.hire_date <= ${period.end}
    and employees.status <> 'terminated'
  )`;
}

const wages = sql`(
  select json_agg(
    json_build_object('validFrom', valid_from, 'dailyWage', daily_wage::text)
    order by valid_from desc
  )
  from employee_wages
  where company_id = employees.company_id and employee_id = employees.id
)`;

/** Without a project, the zone with the higher minimum wage among the plants of the shifts. */
function selectWageZone({ start, end }: PayrollPeriod): RawBuilder<unknown> {
  return sql`coalesce(
    plants.wage_zone,
    (
      select wage_zone
      from shift_attendance as shifts
      join plants on plants.company_id = shifts.company_id and plants.id = shifts.plant_id
      where shifts.company_id = employees.company_id and shifts.employee_id = employees.id
        and date between ${start} and ${end}
        and wage_zone = 'northernBorder'
      limit 1
    ),
    'general'
  )`;
}

/** A date is an absence only if every one of its shifts was missed. */
function selectAbsenceDates({ start, end }: PayrollPeriod): RawBuilder<unknown> {
  const monthStart = `${start.slice(0, 'YYYY-MM'.length)}-01`;
  return sql`array(
    select date
    from shift_attendance
    where company_id = employees.company_id and employee_id = employees.id
      and date between ${monthStart} and ${end} and date >= employees.hire_date
    group by date
    having bool_and(is_absent)
    order by date
  )`;
}

/**
 * The employee's lines that take the month's subsidy and the bimester's insurance before this one:
 * those of earlier periods, and those of later periods that can no longer change.
 */
function selectPrecedingLines(
  period: PayrollPeriod,
  periodCondition: Expression<boolean>,
): RawBuilder<unknown> {
  return sql`(
    select *
    from payroll_lines
    where company_id = employees.company_id and employee_id = employees.id
      and period_id = any (array(
        select id
        from payroll_periods
        where company_id = ${period.companyId} and ${periodCondition} and (
          (payment_date, start_date) < (${period.paymentDate}, ${period.start})
          or status in ('approved', 'closed')
        )
      ))
  ) as lines`;
}

function selectEarlierSubsidy(period: PayrollPeriod): RawBuilder<unknown> {
  const isPaidInSameMonth = sql<boolean>`
    date_trunc('month', payment_date) = date_trunc('month', ${period.paymentDate}::date)
  `;
  return sql`(
    select coalesce(sum(subsidy), 0)::text from ${selectPrecedingLines(period, isPaidInSameMonth)}
  )`;
}

function selectCredit(period: PayrollPeriod): RawBuilder<unknown> {
  const mayShareBimester = sql<boolean>`
    end_date > ${period.start}::date - interval '2 months'
    and start_date < ${period.end}::date + interval '2 months'
  `;
  return sql`case when infonavit_credit_type is not null then json_build_object(
    'type', infonavit_credit_type,
    'value', infonavit_credit_value::text,
    'startDate', infonavit_start_date,
    'insuredBimesters', array(
      select unnest(insured_bimesters) from ${selectPrecedingLines(period, mayShareBimester)}
    )
  ) end`;
}

/** One statement, and so one snapshot, for every employee that satisfies `employeeCondition`. */
export function selectInputRows(
  period: PayrollPeriod,
  employeeCondition: Expression<boolean> = sql`true`,
): RawBuilder<InputRow> {
  return sql`
    select
      get_payroll_line_id(${period.id}, employees.id) as id,
      ${period.id}::uuid as period_id,
      employees.id as employee_id,
      employees.name as employee_name,
      employees.search_text,
      employee_number, curp, rfc, nss, hire_date,
      json_build_object(
        'hireDate', hire_date,
        'wages', ${wages},
        'wageZone', ${selectWageZone(period)},
        'workDaysPerWeek', work_days_per_week,
        'appliesSubsidy', applies_subsidy,
        'credit', ${selectCredit(period)},
        'absenceDates', ${selectAbsenceDates(period)},
        'earlierSubsidy', ${selectEarlierSubsidy(period)},
        'entered', json_build_object(
          'daysWorked', entered.days_worked::text,
          'isr', entered.isr::text,
          'imss', entered.imss::text,
          'infonavit', entered.infonavit::text
        )
      ) as input
    from employees
    join employee_identities using (company_id, id)
    left join projects
      on projects.company_id = employees.company_id and projects.id = employees.project_id
    left join plants on plants.company_id = projects.company_id and plants.id = projects.plant_id
    left join payroll_entered_values as entered
      on entered.company_id = employees.company_id and entered.period_id = ${period.id}
      and entered.employee_id = employees.id
    where ${isEmployedInPeriod(period)} and ${employeeCondition}
    order by employees.search_text, employees.id
  `;
}
