import { DAYS_PER_WEEK } from '../../calendar';
import { Decimal, roundMoney, serializeMoney, sumValues, ZERO } from '../../money';
import type { Facts } from '../items/facts';
import type { ItemPart } from '../items/schemas';
import { isPaidDay, mapDaysToDates, type EmployedDay } from './employedDays';
import { createEarning, type Item } from './item';
import type { LineInput } from './lineInput';
import type { PeriodRules } from './periodRules';
import { splitIntoSegments, type Segment } from './segments';

const FACTOR_DECIMAL_COUNT = 10;

export interface WagePay {
  /** By law. `daysWorked` is the entered value instead, if there is one. */
  paidDays: Decimal;
  daysWorked: Decimal;
  dailyWage: Decimal;
  amount: Decimal;
  /** The wage item, unless the line covers no day. */
  items: Item[];
}

/**
 * Rounds a factor of the wage upwards. A product that is exactly half a centavo, such as
 * 400.05 × 83/6, then still rounds up when it is taken from the factors that the line shows.
 */
function roundFactor(factor: Decimal): Decimal {
  return factor.toDecimalPlaces(FACTOR_DECIMAL_COUNT, Decimal.ROUND_UP);
}

export function serializeDailyWage(dailyWage: Decimal): string {
  return dailyWage.toFixed(Math.max(2, dailyWage.decimalPlaces()));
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
  const [firstSegment] = segments;
  if (firstSegment && segments.length === 1) return firstSegment[0].terms.dailyWage;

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

function describeDays(input: LineInput, days: EmployedDay[], workDays: number): Facts {
  const absenceDates = mapDaysToDates(days.filter((day) => day.isAbsent));
  const sickDates = mapDaysToDates(days.filter((day) => day.isSick));
  const vacationDates = mapDaysToDates(days).filter((date) =>
    input.attendance.vacationDates.includes(date),
  );
  return {
    ...(absenceDates.length > 0 && {
      absenceDates,
      absenceDays: roundFactor(
        Decimal.div(absenceDates.length * DAYS_PER_WEEK, workDays),
      ).toFixed(),
    }),
    ...(sickDates.length > 0 && { sickDates }),
    ...(vacationDates.length > 0 && { vacationDates }),
  };
}

function describeWage(days: Segment<EmployedDay>): ItemPart {
  const [{ date, terms }] = days;
  const facts = { from: date, to: days.at(-1)?.date, dailyWage: serializeMoney(terms.dailyWage) };
  return { name: 'wageInForce', amount: null, facts };
}

/** daysWorked × dailyWage. A partial period pays its calendar days (LFT art. 89). */
export function calculateWagePay(
  rules: PeriodRules,
  input: LineInput,
  days: EmployedDay[],
): WagePay {
  if (days.length === 0) {
    return { paidDays: ZERO, daysWorked: ZERO, dailyWage: ZERO, amount: ZERO, items: [] };
  }

  const isCompletePeriod = days.length === rules.days.length;
  const baseDays = isCompletePeriod ? rules.baseDays : Math.min(days.length, rules.baseDays);
  const workDays = rules.deductsRestDayShare ? input.workDaysPerWeek : DAYS_PER_WEEK;
  const paidDays = roundFactor(Decimal.div(countPaidUnits(days, baseDays, workDays), workDays));
  const enteredDays = input.entered.daysWorked;
  const daysWorked = new Decimal(enteredDays ?? paidDays);

  const segments = splitIntoSegments(
    days,
    (first, { terms }) => first.terms === terms || first.terms.dailyWage.equals(terms.dailyWage),
  );
  const dailyWage = roundFactor(calculateAverageWage(segments, baseDays - days.length, workDays));
  const amount = roundMoney(daysWorked.times(dailyWage));

  const facts: Facts = {
    periodDays: String(baseDays),
    ...describeDays(input, days, workDays),
    paidDays: paidDays.toFixed(),
    ...(enteredDays !== null && { enteredDays }),
    dailyWage: serializeDailyWage(dailyWage),
  };
  const parts = segments.length > 1 ? segments.map(describeWage) : undefined;
  const items = [createEarning('wage', amount, { facts, parts })];
  return { paidDays, daysWorked, dailyWage, amount, items };
}
