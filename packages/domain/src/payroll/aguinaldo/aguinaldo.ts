import { parseLocalDate, type LocalDate } from '../../calendar';
import { clampToEmployment, findEmployment } from '../../employees/employment';
import { Decimal, roundMoney, serializeMoney, ZERO } from '../../money';
import { calculateExcess } from '../engine/arithmetic';
import { calculateBenefitExempt, getYearlyLimit } from '../engine/exemptions';
import { createEarning, type Item } from '../engine/item';
import type { LineInput } from '../engine/lineInput';
import type { PeriodRules } from '../engine/periodRules';
import { reviseAbsenceDates } from '../engine/revisions';
import type { WageTerms } from '../engine/wageTerms';
import type { DateRange } from '../frequency';
import { statutoryBenefits } from '../parameters/legalEntries';
import {
  countWorkedDays,
  getYear,
  getYearRange,
  NO_UNWORKED_DAYS,
  type UnworkedDays,
} from './workedDays';

/** Of one year and one employment. */
export interface AguinaldoHistory extends UnworkedDays {
  /** By other runs and settlements. */
  paidAmount: string;
}

export interface AguinaldoSource {
  /** The aguinaldo accrues through this day, which also selects the year and the employment. */
  end: LocalDate;
  terms: Pick<WageTerms, 'dailyWage' | 'isMinimumWage'>;
  history: AguinaldoHistory;
  /** True by default. */
  subtractsUnworkedDays?: boolean;
}

/** LFT art. 87: `aguinaldoDays` of wage, in proportion to the days worked in the year. */
function calculateAguinaldo(
  dailyWage: Decimal,
  aguinaldoDays: Decimal | number,
  workedDays: number,
  yearDays: number,
): Decimal {
  return roundMoney(dailyWage.times(aguinaldoDays).times(workedDays).dividedBy(yearDays));
}

/** The days of the year through `end` in the latest employment that has begun by then. */
function getAccrualRange({ employments }: LineInput, end: LocalDate): DateRange {
  const employment = findEmployment(employments, '', end);
  if (!employment) throw new RangeError(`no employment begins on or before ${end}`);
  const { start } = getYearRange(getYear(end));
  return { start: clampToEmployment(employment, start), end: clampToEmployment(employment, end) };
}

/** What is still owed of the year's aguinaldo, which may be zero. LISR art. 93-XIV exempts 30 UMA. */
export function createAguinaldoItem(
  { paymentParameters }: PeriodRules,
  input: LineInput,
  { end, terms, history, subtractsUnworkedDays = true }: AguinaldoSource,
): Item {
  const { aguinaldoDays, uma } = paymentParameters.values;
  const range = getAccrualRange(input, end);
  const absenceDates = reviseAbsenceDates(
    [...history.absenceDates, ...input.attendance.absenceDates],
    input.revisions,
  );
  const { absenceCount, illnessCount, workedCount } = countWorkedDays(
    [range],
    subtractsUnworkedDays ? { ...history, absenceDates } : NO_UNWORKED_DAYS,
  );
  const { daysInYear } = parseLocalDate(end);
  const paidAmount = new Decimal(history.paidAmount);
  const calculateFor = (dayCount: Decimal | number): Decimal =>
    calculateAguinaldo(terms.dailyWage, dayCount, workedCount, daysInYear);

  const owedAmount = calculateFor(aguinaldoDays);
  const amount = calculateExcess(owedAmount, paidAmount);
  const limit = getYearlyLimit('aguinaldo', uma, input.yearToDate.exemptAguinaldo);
  const statutoryAmount = terms.isMinimumWage
    ? calculateExcess(calculateFor(statutoryBenefits.aguinaldoDays), paidAmount)
    : ZERO;
  return createEarning('aguinaldo', amount, {
    exempt: calculateBenefitExempt(amount, limit, statutoryAmount),
    facts: {
      from: range.start,
      to: range.end,
      ...(absenceCount > 0 && { absenceDays: String(absenceCount) }),
      ...(illnessCount > 0 && { sickDays: String(illnessCount) }),
      workedDays: String(workedCount),
      yearDays: String(daysInYear),
      aguinaldoDays: aguinaldoDays.toFixed(),
      dailyWage: serializeMoney(terms.dailyWage),
      ...(!paidAmount.isZero() && {
        owedAmount: serializeMoney(owedAmount),
        paidAmount: serializeMoney(paidAmount),
      }),
      exemptionLimit: serializeMoney(Decimal.max(limit, statutoryAmount)),
    },
  });
}
