import { Decimal, roundMoney, serializeMoney, sumValues, ZERO } from '../../money';
import type { Facts } from '../items/facts';
import { calculateExcess } from './arithmetic';
import { mapDaysToDates, type EmployedDay } from './employedDays';
import { calculateWeeklyExempt, getWeeklyLimit } from './exemptions';
import { createEarning, type Item } from './item';
import { getDailyWage, type LineInput, type PremiumDay } from './lineInput';
import { splitOvertime, type OvertimeDay } from './overtime';

/** The least common multiple of 480, 450 and 420, so that a week's pay needs one division. */
const COMMON_SHIFT_MINUTES = 50_400;
const MINUTES_PER_HOUR = 60;
/** Hours are shown with four decimals. */
const HOUR_FRACTION_COUNT = 10_000;

type CountMinutes = (day: OvertimeDay) => number;

interface WeeklyRule {
  concept: Item['concept'];
  multiplier: number;
  countMinutes: CountMinutes;
  /** Only the pay for these minutes can be exempt. */
  countExemptMinutes: CountMinutes;
  /** False if the pay for `countExemptMinutes` stays out of the SBC (LSS art. 27-IX). */
  isAllVariable: boolean;
}

function countRestDayMinutes(day: PremiumDay): number {
  return day.isRestDay ? day.shiftMinutes : 0;
}

/** In the order in which they use up the week's exemption. */
const weeklyRules: WeeklyRule[] = [
  // LFT arts. 66 and 67.
  {
    concept: 'doubleOvertime',
    multiplier: 2,
    countMinutes: (day) => day.doubleMinutes,
    countExemptMinutes: (day) => day.regularMinutes,
    isAllVariable: false,
  },
  // LFT art. 68.
  {
    concept: 'tripleOvertime',
    multiplier: 3,
    countMinutes: (day) => day.tripleMinutes,
    countExemptMinutes: () => 0,
    isAllVariable: true,
  },
  // LFT art. 73: two more wages, however long the work lasts.
  {
    concept: 'restDayWork',
    multiplier: 2,
    countMinutes: countRestDayMinutes,
    countExemptMinutes: countRestDayMinutes,
    isAllVariable: true,
  },
  // LFT art. 75: two more wages, prorated for part of a workday.
  {
    concept: 'holidayWork',
    multiplier: 2,
    countMinutes: (day) => day.holidayMinutes,
    countExemptMinutes: (day) => day.holidayMinutes,
    isAllVariable: true,
  },
];

interface WeekPay {
  rule: WeeklyRule;
  days: OvertimeDay[];
  amount: Decimal;
  exempt: Decimal;
  exemptionLimit: Decimal;
  variablePay: Decimal;
}

interface Week {
  days: OvertimeDay[];
  isMinimumWage: boolean;
  exemptionLimit: Decimal;
}

/** `multiplier` × the daily wage × minutes / the shift's minutes, summed and rounded once. */
function calculateMinutePay(
  input: LineInput,
  days: OvertimeDay[],
  multiplier: number,
  countMinutes: CountMinutes,
): Decimal {
  const weightedWages = days.map((day) => {
    const weight = multiplier * countMinutes(day) * (COMMON_SHIFT_MINUTES / day.shiftMinutes);
    return Decimal.mul(getDailyWage(input, day.date), weight);
  });
  return roundMoney(sumValues(weightedWages).dividedBy(COMMON_SHIFT_MINUTES));
}

function calculateWeekPays(input: LineInput, week: Week): WeekPay[] {
  let { exemptionLimit } = week;
  const rules = weeklyRules.filter((rule) => week.days.some((day) => rule.countMinutes(day) > 0));
  return rules.map((rule) => {
    const { multiplier, countMinutes, countExemptMinutes } = rule;
    const days = week.days.filter((day) => countMinutes(day) > 0);
    const amount = calculateMinutePay(input, days, multiplier, countMinutes);
    const exemptBase = days.every((day) => countExemptMinutes(day) === countMinutes(day))
      ? amount
      : calculateMinutePay(input, days, multiplier, countExemptMinutes);
    const exempt = calculateWeeklyExempt(exemptBase, exemptionLimit, week.isMinimumWage);
    const variablePay = rule.isAllVariable ? amount : amount.minus(exemptBase);
    const pay = { rule, days, amount, exempt, exemptionLimit, variablePay };
    exemptionLimit = calculateExcess(exemptionLimit, exempt);
    return pay;
  });
}

/** The pay for the days of `week` that the line covers. Its earlier days use up the limits first. */
function calculateCoveredPays(
  input: LineInput,
  week: PremiumDay[],
  employedDays: EmployedDay[],
  uma: Decimal,
): WeekPay[] {
  const firstDay = employedDays.find((day) => week.some(({ date }) => date === day.date));
  if (!firstDay) return [];

  const { isMinimumWage } = firstDay.terms;
  const days = splitOvertime(week);
  const weeklyLimit = getWeeklyLimit(uma);
  const earlierPays = calculateWeekPays(input, {
    days: days.filter(({ date }) => date < firstDay.date),
    isMinimumWage,
    exemptionLimit: weeklyLimit,
  });
  return calculateWeekPays(input, {
    days: days.filter(({ date }) => employedDays.some((day) => day.date === date)),
    isMinimumWage,
    exemptionLimit: calculateExcess(
      weeklyLimit,
      sumValues(earlierPays.map(({ exempt }) => exempt)),
    ),
  });
}

function serializeHours(minutes: number): string {
  return String(
    Math.round((minutes * HOUR_FRACTION_COUNT) / MINUTES_PER_HOUR) / HOUR_FRACTION_COUNT,
  );
}

/** A value that differs among the week's days is left out. */
function findCommonValue(values: string[]): string | undefined {
  return values.every((value) => value === values[0]) ? values[0] : undefined;
}

function describeWeek(input: LineInput, { rule, days, exempt, exemptionLimit }: WeekPay): Facts {
  const minutes = days.reduce((sum, day) => sum + rule.countMinutes(day), 0);
  const shiftHours = findCommonValue(days.map(({ shiftMinutes }) => serializeHours(shiftMinutes)));
  const dailyWage = findCommonValue(days.map(({ date }) => getDailyWage(input, date)));
  return {
    dates: mapDaysToDates(days),
    ...(rule.concept === 'restDayWork' && { days: String(days.length) }),
    ...(rule.concept !== 'restDayWork' && {
      hours: serializeHours(minutes),
      ...(shiftHours && { shiftHours }),
    }),
    ...(dailyWage && { dailyWage }),
    exemptAmount: serializeMoney(exempt),
    ...(exempt.equals(exemptionLimit) && { exemptionLimit: serializeMoney(exemptionLimit) }),
  };
}

/** Overtime, rest-day and holiday work. They are evaluated by week, also in a longer period. */
export function calculateWeeklyPremiums(
  input: LineInput,
  days: EmployedDay[],
  uma: Decimal,
): Item[] {
  const allPays = input.attendance.premiumWeeks.flatMap((week) =>
    calculateCoveredPays(input, week, days, uma),
  );
  return weeklyRules.flatMap((rule) => {
    const pays = allPays.filter((pay) => pay.rule === rule && pay.amount.gt(ZERO));
    if (pays.length === 0) return [];

    return createEarning(rule.concept, sumValues(pays.map(({ amount }) => amount)), {
      exempt: sumValues(pays.map(({ exempt }) => exempt)),
      variablePay: sumValues(pays.map(({ variablePay }) => variablePay)),
      facts: { multiplier: String(rule.multiplier) },
      parts: pays.map((pay) => ({
        name: 'week',
        amount: serializeMoney(pay.amount),
        facts: describeWeek(input, pay),
      })),
    });
  });
}
