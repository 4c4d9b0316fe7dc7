import { sql } from 'kysely';
import type { SystemContext } from '../../database/context';

/**
 * Turns the events of approved periods and decided requests into messages for the employees'
 * phones, which expire one day after the event. Lateral lookups keep it linear in any plan.
 */
export async function queueEmployeeMessages({ db }: SystemContext): Promise<void> {
  await sql`
    with events as (
      delete from notification_events
      where type in ('payslip', 'leaveDecision', 'correctionDecision')
      returning *
    ), notifications as (
      select source_company_id, type, line.employee_id, line.id as payslip_id, created_at
      from events, lateral (
        select id, employee_id from payroll_lines
        where company_id = source_company_id and period_id = record_id
        offset 0
      ) as line
      where type = 'payslip'
      union all
      select source_company_id, type, employee_id, null, max(created_at)
      from events
      where type <> 'payslip'
      group by source_company_id, type, employee_id
    )
    insert into push_messages (session_id, source_company_id, data, expires_at)
    select
      session_id, source_company_id,
      jsonb_strip_nulls(jsonb_build_object(
        'kind', type, 'userId', user_id, 'companyId', source_company_id, 'payslipId', payslip_id
      )),
      created_at + interval '1 day'
    from notifications, lateral (
      select session_id, sessions.user_id
      from sessions join push_registrations on session_id = sessions.id
      where sessions.user_id = (
        select user_id from employees where company_id = source_company_id and id = employee_id
      )
      offset 0
    ) as phone
  `.execute(db);
}
