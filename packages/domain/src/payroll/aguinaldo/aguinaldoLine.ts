import type { LineResult } from '../engine/assembleLine';
import { getFinalTerms } from '../engine/pay';
import type { PeriodRules } from '../engine/periodRules';
import { assembleYearlyLine, type YearlyInput } from '../yearlyRuns/yearlyLine';
import { createAguinaldoItem, type AguinaldoSource } from './aguinaldo';

export interface AguinaldoInput extends YearlyInput {
  aguinaldo: Omit<AguinaldoSource, 'terms'>;
}

/** A line of the yearly run, at the wage of its payment date. */
export function calculateAguinaldoLine(rules: PeriodRules, input: AguinaldoInput): LineResult {
  const terms = getFinalTerms(rules, input);
  const item = createAguinaldoItem(rules, input, { ...input.aguinaldo, terms });
  return assembleYearlyLine(rules, input, item);
}
