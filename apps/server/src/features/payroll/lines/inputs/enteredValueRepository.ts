import type {
  EnteredValues,
  LineChanges,
  PayrollLine,
} from '@workforce/domain/payroll/lineSchemas';
import type { CompanyContext } from '../../../../database/context';
import { isInScope, type InputScope } from './scope';

/** By employee id. */
export async function findEnteredValues(
  { db, companyId }: CompanyContext,
  scope: InputScope,
): Promise<Map<string, EnteredValues>> {
  const rows = await db
    .selectFrom('payrollEnteredValues')
    .select(['employeeId', 'daysWorked', 'isr', 'imss', 'infonavit'])
    .where('companyId', '=', companyId)
    .where('periodId', '=', scope.period.id)
    .where(isInScope(scope))
    .execute();
  return new Map(rows.map(({ employeeId, ...entered }) => [employeeId, entered]));
}

export async function upsertEnteredValues(
  { db, companyId }: CompanyContext,
  lineKey: Pick<PayrollLine, 'periodId' | 'employeeId'>,
  changes: LineChanges,
): Promise<void> {
  await db
    .insertInto('payrollEnteredValues')
    .values({ companyId, ...lineKey, ...changes })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'periodId', 'employeeId']).doUpdateSet(changes),
    )
    .execute();
}
