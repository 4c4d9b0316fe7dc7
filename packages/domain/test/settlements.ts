import { addDays } from '../src/calendar';
import { NO_UNWORKED_DAYS } from '../src/payroll/aguinaldo/workedDays';
import { calculateSettlement } from '../src/payroll/settlements/calculateSettlement';
import { createLineInput, deriveTestRules } from './payroll';

/**
 * A resignation after exactly 3 years at 500.00 a day, with no unpaid day and a vacation balance of
 * `balanceDays`. Other fields are those of `createLineInput`.
 */
export function calculateTestSettlement({
  hireDate = '2023-07-01',
  terminationDate = '2026-06-30',
  dailyWage = '500.00',
  reason = 'resignation',
  includesServiceIndemnity = false,
  separationPayment = null,
  isFixedTerm = false,
  wageDayCount = 0,
  balanceDays = 0,
  paidAguinaldo = '0',
  variablePayRecords = [],
  entries = undefined,
  ...fields
} = {}) {
  const start = addDays(terminationDate, 1 - Math.max(1, wageDayCount));
  const payableRanges = wageDayCount > 0 ? [{ start, end: terminationDate }] : [];
  return calculateSettlement(deriveTestRules({ start, end: terminationDate, entries }), {
    ...createLineInput({ hireDate, terminationDate, dailyWage, payableRanges, ...fields }),
    settlement: {
      hireDate,
      terminationDate,
      reason,
      includesServiceIndemnity,
      separationPayment,
      isFixedTerm,
      wageDayCount,
      variablePayRecords,
      aguinaldo: { ...NO_UNWORKED_DAYS, paidAmount: paidAguinaldo },
      // No anniversary is counted in a balance that opens this late.
      vacation: { openingDate: '2099-01-01', adjustedDays: balanceDays, approvedDates: [] },
    },
  });
}

/** By concept. */
export function mapAmounts(line) {
  return Object.fromEntries(line.items.map(({ concept, amount }) => [concept, amount]));
}
