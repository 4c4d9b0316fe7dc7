import { NotFoundError } from '@workforce/domain/errors';
import type { LineInput } from '@workforce/domain/payroll/engine/lineInput';
import type { ParameterEntry } from '@workforce/domain/payroll/parameters/schemas';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';

export async function getStoredInput(
  { db, companyId }: CompanyContext,
  periodId: string,
  lineId: string,
): Promise<LineInput> {
  const line = await db
    .selectFrom('payrollLines')
    .select(sql<LineInput>`input`.as('input'))
    .where('companyId', '=', companyId)
    .where('periodId', '=', periodId)
    .where('id', '=', lineId)
    .executeTakeFirst();
  if (!line) throw new NotFoundError('payroll line', lineId);
  return line.input;
}

/** An employee cannot read the period's row, which holds the company's totals. */
export async function getPayslipParameters(
  { db, companyId }: CompanyContext,
  periodId: string,
): Promise<ParameterEntry[]> {
  const { entries } = await db
    .selectNoFrom(
      sql<ParameterEntry[]>`get_payslip_parameters(${companyId}, ${periodId})`.as('entries'),
    )
    .executeTakeFirstOrThrow();
  return entries;
}
