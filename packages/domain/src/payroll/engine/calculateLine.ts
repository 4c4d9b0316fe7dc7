import { Decimal, serializeMoney } from '../../money';
import { assembleLine, type LineResult } from './assembleLine';
import type { LineInput, VariableWageSource } from './lineInput';
import { calculatePay } from './pay';
import { calculatePeriodIsr } from './periodIsr';
import type { PeriodRules } from './periodRules';

function calculateAmounts(rules: PeriodRules, input: LineInput): LineResult {
  const pay = calculatePay(rules, input);
  return assembleLine(rules, input, pay, calculatePeriodIsr(rules, input, pay));
}

function addVariablePay(source: VariableWageSource, line: LineResult): VariableWageSource {
  return {
    ...source,
    variablePay: serializeMoney(Decimal.add(source.variablePay, line.variablePay)),
    wageDays: Decimal.add(source.wageDays, line.wageDays).toFixed(),
  };
}

/** The payroll engine: one employee's pay for one ordinary period, as a pure function. */
export function calculateLine(rules: PeriodRules, input: LineInput): LineResult {
  const line = calculateAmounts(rules, input);
  const nextSource = input.variableWages.find(
    ({ bimesterStart }) => bimesterStart > rules.paymentDate,
  );
  if (!nextSource) return line;

  // LSS art. 30-II: the line covers days of the bimester after its payment, whose SBC it is part of.
  const variableWages = input.variableWages.map((source) =>
    source === nextSource ? addVariablePay(source, line) : source,
  );
  return { ...calculateAmounts(rules, { ...input, variableWages }), input };
}
