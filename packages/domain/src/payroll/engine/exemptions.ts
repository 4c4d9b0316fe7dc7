import { memoizeByObject } from '../../memoizeByObject';
import { Decimal, roundMoney, ZERO } from '../../money';
import { DAYS_PER_YEAR, TAX_DAYS_PER_MONTH } from '../dayCounts';
import { applyPercent, calculateExcess } from './arithmetic';

/** LISR art. 93-I. */
const WEEKLY_EXEMPT_PERCENT = 50;
const WEEKLY_LIMIT_IN_UMA = 5;
/** LISR art. 93-XIV. */
const yearlyLimitsInUma = { aguinaldo: 30, vacationPremium: 15, ptu: 15 };
/** LISR art. 27-XI. */
const SAVINGS_FUND_WAGE_PERCENT = 13;
const SAVINGS_FUND_LIMIT_IN_ANNUAL_UMA = '1.3';
/** LISR art. 93, penultimate paragraph. */
const WELFARE_THRESHOLD_IN_ANNUAL_UMA = 7;

const MONTHS_PER_YEAR = 12;

/** Ley para determinar el valor de la UMA, art. 4. */
export function calculateMonthlyUma(uma: Decimal): Decimal {
  return roundMoney(uma.times(TAX_DAYS_PER_MONTH));
}

const calculateAnnualUma = memoizeByObject((uma: Decimal) =>
  calculateMonthlyUma(uma).times(MONTHS_PER_YEAR),
);

/** LISR art. 93-I: the limit that a week's overtime, rest-day and holiday pay share. */
export function getWeeklyLimit(uma: Decimal): Decimal {
  return uma.times(WEEKLY_LIMIT_IN_UMA);
}

/** LISR art. 93-I: all of it at the minimum wage, and otherwise half, up to `remainingLimit`. */
export function calculateWeeklyExempt(
  amount: Decimal,
  remainingLimit: Decimal,
  isMinimumWage: boolean,
): Decimal {
  if (isMinimumWage || amount.isZero()) return amount;
  return Decimal.min(roundMoney(applyPercent(amount, WEEKLY_EXEMPT_PERCENT)), remainingLimit);
}

/** LISR art. 93-XIV: what is left of a calendar year's limit after `usedAmount`. */
export function getYearlyLimit(
  concept: keyof typeof yearlyLimitsInUma,
  uma: Decimal,
  usedAmount: string,
): Decimal {
  return calculateExcess(uma.times(yearlyLimitsInUma[concept]), new Decimal(usedAmount));
}

/**
 * LISR arts. 93-I and 93-XIV: exempt up to `limit`. For an employee at the minimum wage,
 * `statutoryAmount` is the benefit at its legal minimum, which is exempt whatever the limit.
 */
export function calculateBenefitExempt(
  amount: Decimal,
  limit: Decimal,
  statutoryAmount: Decimal = ZERO,
): Decimal {
  return Decimal.min(amount, Decimal.max(limit, statutoryAmount));
}

/** LISR arts. 27-XI and 93-XI: 13% of the wage, and 1.3 annual UMA in a year. */
export function getSavingsFundLimit(wagePay: Decimal, uma: Decimal, usedAmount: Decimal): Decimal {
  const yearlyLimit = calculateAnnualUma(uma).times(SAVINGS_FUND_LIMIT_IN_ANNUAL_UMA);
  const wageLimit = applyPercent(wagePay, SAVINGS_FUND_WAGE_PERCENT);
  return roundMoney(Decimal.min(wageLimit, calculateExcess(yearlyLimit, usedAmount)));
}

/** LISR art. 93, penultimate paragraph, with the daily wage projected to a year as the income. */
export function getWelfareLimit(dailyWage: Decimal, uma: Decimal, usedAmount: Decimal): Decimal {
  const annualUma = calculateAnnualUma(uma);
  const threshold = annualUma.times(WELFARE_THRESHOLD_IN_ANNUAL_UMA);
  const yearlyLimit = Decimal.max(annualUma, threshold.minus(dailyWage.times(DAYS_PER_YEAR)));
  return roundMoney(calculateExcess(yearlyLimit, usedAmount));
}
