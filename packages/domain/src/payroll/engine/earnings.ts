import { Decimal, roundMoney, serializeMoney, sumValues } from '../../money';
import { isPaidDay, type EmployedDay } from './employedDays';
import type { DatedWage, LineInput } from './lineInput';
import type { PeriodRules } from './periodRules';
import { splitIntoSegments, type Segment } from './segments';

const DAYS_PER_WEEK = 7;
const FACTOR_DECIMAL_COUNT = 10;

export interface Earnings {
  /** By law. `daysWorked` is the entered value instead, if there is one. */
  paidDays: Decimal;
  daysWorked: Decimal;
  wages: DatedWage[];
  dailyWage: Decimal;
  gross: Decimal;
}

/**
 * Rounds a factor of the gross upwards. A product that is exactly half a centavo, such as
 * 400.05 × 83/6, then still rounds up when it is taken from the factors that the line shows.
 */
function roundFactor(factor: Decimal): Decimal {
  return factor.toDecimalPlaces(FACTOR_DECIMAL_COUNT, Decimal.ROUND_UP);
}

/**
 * LFT arts. 69 and 72: an absence removes 7 / `workDays` days, its own and its share of the rest
 * days. The result is in units of 1 / `workDays` day, which keeps it an integer.
 */
function countPaidUnits(days: EmployedDay[], baseDays: number, workDays: number): number {
  if (!days.some(isPaidDay)) return 0;
  const sickDayCount = days.filter((day) => day.isSick).length;
  const absenceCount = days.filter((day) => day.isAbsent).length;
  return Math.max(0, (baseDays - sickDayCount) * workDays - absenceCount * DAYS_PER_WEEK);
}

/**
 * Weights each wage by the days paid at it. `extraDays` is what the period pays beyond its calendar
 * days, such as -1 for 16 to 31 January, and belongs to the last wage.
 */
function calculateAverageWage(
  segments: Segment<EmployedDay>[],
  extraDays: number,
  workDays: number,
): Decimal {
  const paidShares = segments.map((days) => {
    const baseDays = days.length + (days === segments.at(-1) ? extraDays : 0);
    return { wage: days[0].terms.dailyWage, weight: countPaidUnits(days, baseDays, workDays) };
  });
  const shares = paidShares.some(({ weight }) => weight > 0)
    ? paidShares
    : segments.map((days) => ({ wage: days[0].terms.dailyWage, weight: days.length }));
  const totalWeight = shares.reduce((sum, { weight }) => sum + weight, 0);
  return sumValues(shares.map(({ wage, weight }) => wage.times(weight))).dividedBy(totalWeight);
}

/** gross = daysWorked × dailyWage. A partial period pays its calendar days (LFT art. 89). */
export function calculateEarnings(
  rules: PeriodRules,
  input: LineInput,
  days: EmployedDay[],
): Earnings {
  const isCompletePeriod = days.length === rules.days.length;
  const baseDays = isCompletePeriod ? rules.baseDays : Math.min(days.length, rules.baseDays);
  const workDays = rules.deductsRestDayShare ? input.workDaysPerWeek : DAYS_PER_WEEK;
  const paidDays = roundFactor(Decimal.div(countPaidUnits(days, baseDays, workDays), workDays));
  const daysWorked = new Decimal(input.entered.daysWorked ?? paidDays);

  const segments = splitIntoSegments(days, (first, day) =>
    first.terms.dailyWage.equals(day.terms.dailyWage),
  );
  const dailyWage = roundFactor(calculateAverageWage(segments, baseDays - days.length, workDays));
  const wages = segments.map(([{ date, terms }]) => ({
    validFrom: date,
    dailyWage: serializeMoney(terms.dailyWage),
  }));

  const gross = roundMoney(daysWorked.times(dailyWage));
  return { paidDays, daysWorked, wages, dailyWage, gross };
}
