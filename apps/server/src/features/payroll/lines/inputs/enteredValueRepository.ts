import type { LineChanges, PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { CompanyContext } from '../../../../database/context';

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
