import { Decimal, serializeMoney } from '../src/money';
import { NO_ATTENDANCE } from '../src/payroll/engine/lineInput';
import { calculateLine } from '../src/payroll/engine/calculateLine';
import { derivePeriodRules } from '../src/payroll/engine/periodRules';
import { monthTotalNames, yearTotalNames } from '../src/payroll/engine/totals';
import { NO_ENTERED_VALUES } from '../src/payroll/lineSchemas';
import { legalEntries } from '../src/payroll/parameters/legalEntries';
import { defaultPayrollSettings } from '../src/payroll/parameters/schemas';

function createZeroTotals(names) {
  return Object.fromEntries(names.map((name) => [name, '0']));
}

/** An entry for every period, unless `totalAmount` is given. */
export function createPayEntry(concept, fields = {}) {
  return {
    id: concept,
    concept,
    description: null,
    startDate: '2026-01-01',
    endDate: null,
    amount: null,
    percent: null,
    totalAmount: null,
    paidAmount: '0.00',
    ...fields,
  };
}

/** A worked day shift of 8 hours. */
export function createPremiumDay(date, fields = {}) {
  const defaults = { overtimeMinutes: 0, holidayMinutes: 0, isRestDay: false, isSunday: false };
  return { date, shiftMinutes: 480, ...defaults, ...fields };
}

export function createRegistration({
  workRiskPercent = '0.50',
  stateTaxPercent = '3',
  ...fields
} = {}) {
  const rates = [{ validFrom: '2024-01-01', workRiskPercent, stateTaxPercent }];
  return { id: 'main', isMain: true, number: 'Y5412345108', rates, untaxedConcepts: [], ...fields };
}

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
  absenceDates = [],
  sickDates = [],
  vacationDates = [],
  premiumWeeks = [],
  payEntries = [],
  monthToDate = {},
  yearToDate = {},
  entered = {},
  ...fields
} = {}) {
  return {
    employments: [{ hireDate, terminationDate }, ...pastEmployments],
    payableRanges: [{ start: '1900-01-01', end: '2099-12-31' }],
    wages: [raise, { validFrom: hireDate, dailyWage }].filter(Boolean),
    wageZone: 'general',
    workDaysPerWeek: 6,
    appliesSubsidy: true,
    credit: credit
      ? { notices: [{ startDate: null, ...credit }, ...earlierNotices], insuredBimesters }
      : null,
    registrations: [],
    projects: [],
    attendance: { ...NO_ATTENDANCE, absenceDates, sickDates, vacationDates, premiumWeeks },
    otherAbsenceDates: [],
    entries: payEntries,
    variableWages: [],
    revisions: [],
    monthToDate: { ...createZeroTotals(monthTotalNames), ...monthToDate },
    yearToDate: { ...createZeroTotals(yearTotalNames), ...yearToDate },
    entered: { ...NO_ENTERED_VALUES, ...entered },
    ...fields,
  };
}

/** The period is 1 to 15 January 2027 by default. `entries` are the parameters. */
export function deriveTestRules({
  start = '2027-01-01',
  end = '2027-01-15',
  paymentDate = end,
  settings = defaultPayrollSettings,
  entries = legalEntries,
  companyRegistrations: registrations = [createRegistration()],
} = {}) {
  return derivePeriodRules({ start, end, paymentDate }, { entries, settings, registrations });
}

/** Takes the fields of `deriveTestRules` and of `createLineInput`. */
export function calculateTestLine({
  start,
  end,
  paymentDate,
  settings,
  entries,
  companyRegistrations,
  ...fields
} = {}) {
  const rules = deriveTestRules({
    start,
    end,
    paymentDate,
    settings,
    entries,
    companyRegistrations,
  });
  return calculateLine(rules, createLineInput(fields));
}

export function findItem(line, concept) {
  return line.items.find((item) => item.concept === concept);
}

/** By name, the sums of the parts of all the line's items. */
export function sumParts(line) {
  const amounts = {};
  for (const { name, amount } of line.items.flatMap(({ parts = [] }) => parts)) {
    amounts[name] = serializeMoney(Decimal.sum(amounts[name] ?? 0, amount ?? 0));
  }
  return amounts;
}
