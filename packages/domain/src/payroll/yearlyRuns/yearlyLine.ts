import { serializeMoney } from '../../money';
import { WAGE_DAYS_PER_MONTH } from '../dayCounts';
import { assembleLine, type LineResult } from '../engine/assembleLine';
import type { Item } from '../engine/item';
import type { LineInput } from '../engine/lineInput';
import { calculatePay } from '../engine/pay';
import { derivePeriodRules, type PeriodRules, type RuleSource } from '../engine/periodRules';
import type { PeriodDates } from '../periodSchemas';
import { calculatePaymentIsr } from './paymentIsr';
import type { IsrMethod } from './schemas';

export interface YearlyInput extends LineInput {
  isrMethod: IsrMethod;
}

/** A yearly run spans its year and pays no day of it, so only its payment date has rules. */
export function deriveYearlyRules(
  { paymentDate }: Pick<PeriodDates, 'paymentDate'>,
  source: RuleSource,
): PeriodRules {
  return derivePeriodRules({ start: paymentDate, end: paymentDate, paymentDate }, source);
}

/** The line that pays `earning`. A missing wage blocks Approve, like one below the minimum. */
export function assembleYearlyLine(
  rules: PeriodRules,
  input: YearlyInput,
  earning: Item,
): LineResult {
  const pay = calculatePay(rules, input, { earnings: [earning] });
  const { date, dailyWage, minimumWage } = pay.terms;
  const payment = { taxable: earning.taxable, monthlyWage: dailyWage.times(WAGE_DAYS_PER_MONTH) };
  const isr = calculatePaymentIsr(rules, input, payment, input.isrMethod);

  // A former employee's last wage may be below a later minimum.
  const isUnderpaid = date === rules.paymentDate ? dailyWage.lt(minimumWage) : dailyWage.isZero();
  const unmetMinimumWage = isUnderpaid ? serializeMoney(minimumWage) : null;
  return { ...assembleLine(rules, input, pay, isr), unmetMinimumWage };
}
