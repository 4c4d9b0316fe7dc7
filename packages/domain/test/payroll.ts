import { calculateLine } from '../src/payroll/engine/calculateLine';
import { EMPTY_MONTH } from '../src/payroll/engine/lineInput';
import { derivePeriodRules } from '../src/payroll/engine/periodRules';
import { legalEntries } from '../src/payroll/parameters/legalEntries';
import { defaultPayrollSettings } from '../src/payroll/parameters/schemas';

/** An employee in their first year, at 400.00 a day. `raise` is a later `{ validFrom, dailyWage }`. */
export function createLineInput({
  hireDate = '2026-06-01',
  terminationDate = null,
  pastEmployments = [],
  dailyWage = '400.00',
  raise = undefined,
  credit = undefined,
  earlierNotices = [],
  insuredBimesters = [],
  monthToDate = {},
  entered = {},
  ...fields
} = {}) {
  return {
    employments: [{ hireDate, terminationDate }, ...pastEmployments],
    wages: [raise, { validFrom: hireDate, dailyWage }].filter(Boolean),
    wageZone: 'general',
    workDaysPerWeek: 6,
    appliesSubsidy: true,
    credit: credit
      ? { notices: [{ startDate: null, ...credit }, ...earlierNotices], insuredBimesters }
      : null,
    absenceDates: [],
    monthToDate: { ...EMPTY_MONTH, ...monthToDate },
    entered: { daysWorked: null, isr: null, imss: null, infonavit: null, ...entered },
    ...fields,
  };
}

/** The period is 1 to 15 January 2027 by default. */
export function calculateTestLine({
  start = '2027-01-01',
  end = '2027-01-15',
  paymentDate = end,
  settings = defaultPayrollSettings,
  entries = legalEntries,
  ...fields
} = {}) {
  const rules = derivePeriodRules({ start, end, paymentDate }, entries, settings);
  return calculateLine(rules, createLineInput(fields));
}
