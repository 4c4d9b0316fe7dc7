import { assembleLine, type LineResult } from './assembleLine';
import type { LineInput } from './lineInput';
import { calculatePay } from './pay';
import { calculatePeriodIsr } from './periodIsr';
import type { PeriodRules } from './periodRules';

/** The payroll engine: one employee's pay for one ordinary period, as a pure function. */
export function calculateLine(rules: PeriodRules, input: LineInput): LineResult {
  const pay = calculatePay(rules, input);
  return assembleLine(rules, input, pay, calculatePeriodIsr(rules, input, pay));
}
