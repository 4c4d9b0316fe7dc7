import type { LocalDate } from '@workforce/domain/calendar';
import type { Filing, ObligationKind } from '@workforce/domain/compliance/calendar/schemas';
import {
  addMonths,
  getMonth,
  getMonthStart,
  type Month,
} from '@workforce/domain/compliance/months';
import type { ComplianceSummary } from '@workforce/domain/compliance/summarySchemas';
import type { CompanyContext } from '../../database/context';
import { getToday } from '../companies/repository';
import { listFilings } from './calendar/filingRepository';
import { countMissingComplements } from './complements/repository';
import { getVatReturn } from './vat/service';

/** The previous month, until the calendar has its filing. */
function getMonthToFile(kind: ObligationKind, filings: Filing[], today: LocalDate): Month {
  const previousMonth = addMonths(getMonth(today), -1);
  const isFiled = filings.some(
    (filing) => filing.kind === kind && filing.periodStart === getMonthStart(previousMonth),
  );
  return isFiled ? getMonth(today) : previousMonth;
}

export async function getComplianceSummary(context: CompanyContext): Promise<ComplianceSummary> {
  const today = await getToday(context);
  const filings = await listFilings(context, context.companyId);
  return {
    vatReturn: await getVatReturn(context, getMonthToFile('federalTaxes', filings, today)),
    diotMonth: getMonthToFile('diot', filings, today),
    missingComplements: {
      issued: await countMissingComplements(context, 'issued', today),
      received: await countMissingComplements(context, 'received', today),
    },
  };
}
