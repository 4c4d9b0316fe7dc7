import { addDays } from '@workforce/domain/calendar';
import { newEmployeeSchema } from '@workforce/domain/employees/schemas';
import { newSettlementSchema } from '@workforce/domain/payroll/settlements/schemas';
import type { CompanyContext } from '../../src/database/context';
import { getToday } from '../../src/features/companies/repository';
import { terminateEmployee } from '../../src/features/employees/employment/service';
import { createEmployee } from '../../src/features/employees/service';
import { selectPeriods } from '../../src/features/payroll/periods/repository';
import { createSettlement } from '../../src/features/payroll/settlements/service';
import { generateEmployees } from '../generateEmployees';

const DAYS_OF_SERVICE = 1300;
/** Past the current and the former employees, whose identifiers follow from their index too. */
const EMPLOYEE_INDEX = 210;

/** A dismissal of yesterday. It pays all the days of the open periods, which thus stay as they are. */
export async function seedSettlement(context: CompanyContext, companyName: string): Promise<void> {
  const terminationDate = addDays(await getToday(context), -1);
  const firstOpenPeriod = await selectPeriods(context)
    .where('kind', '=', 'ordinary')
    .where('status', 'in', ['draft', 'calculated'])
    .orderBy('startDate')
    .executeTakeFirstOrThrow();
  const fields = generateEmployees(EMPLOYEE_INDEX + 1, terminationDate, companyName).at(-1);
  const hireDate = addDays(terminationDate, -DAYS_OF_SERVICE);

  const { id } = await createEmployee(
    context,
    newEmployeeSchema.parse({ ...fields, hireDate, employeeNumber: null }),
  );
  await terminateEmployee(context, id, { date: terminationDate, cause: 'dismissal' });
  const settlement = newSettlementSchema.parse({
    terminationDate,
    reason: 'unjustifiedDismissal',
    paidThroughDate: addDays(firstOpenPeriod.start, -1),
  });
  await createSettlement(context, id, settlement);
}
