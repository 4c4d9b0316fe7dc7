import { addDays, getLocalDate } from '@workforce/domain/calendar';
import { getMonthPart } from '@workforce/domain/payroll/payCalendar';
import type { CompanyContext } from '../../src/database/context';
import { upsertParameterEntry } from '../../src/features/payroll/parameters/repository';
import { insertPeriod } from '../../src/features/payroll/periods/repository';
import {
  approvePeriod,
  calculatePeriod,
  closePeriod,
} from '../../src/features/payroll/periods/service';

const HALF_MONTH_DAYS = 15;

/** Confirms the latest value of each expired parameter, so that the demo works on any date. */
async function calculateAndApprove(context: CompanyContext, periodId: string): Promise<void> {
  let period = await calculatePeriod(context, periodId);
  while (period.expiredParameters.length > 0) {
    for (const { name, date, value } of period.expiredParameters) {
      await upsertParameterEntry(context, { name, validFrom: date, value });
    }
    period = await calculatePeriod(context, periodId);
  }
  await approvePeriod(context, periodId);
}

/** Three half-months: one closed, one approved, and the current one calculated. */
export async function seedPayroll(context: CompanyContext, timeZone: string): Promise<void> {
  const currentPeriod = await insertPeriod(
    context,
    getMonthPart(getLocalDate(context.now, timeZone), HALF_MONTH_DAYS),
  );
  const approvedPeriod = await insertPeriod(
    context,
    getMonthPart(addDays(currentPeriod.start, -1), HALF_MONTH_DAYS),
  );
  const closedPeriod = await insertPeriod(
    context,
    getMonthPart(addDays(approvedPeriod.start, -1), HALF_MONTH_DAYS),
  );

  await calculateAndApprove(context, closedPeriod.id);
  await closePeriod(context, closedPeriod.id);
  await calculateAndApprove(context, approvedPeriod.id);
  await calculatePeriod(context, currentPeriod.id);
}
