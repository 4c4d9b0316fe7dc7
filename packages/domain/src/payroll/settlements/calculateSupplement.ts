import type { LocalDate } from '../../calendar';
import { assembleLine, type LineResult } from '../engine/assembleLine';
import { omitLateImss } from '../engine/contributionAdjustment';
import type { LineInput } from '../engine/lineInput';
import { calculatePay } from '../engine/pay';
import type { PeriodRules } from '../engine/periodRules';
import { listSettlementEntries } from './dueEntries';
import { calculateSettlementIsr } from './settlementIsr';

/**
 * LFT arts. 33 and 516: a settlement waives nothing that was earned, which can be claimed for a year.
 * A supplement pays the revisions and the single amounts that became known after it.
 */
export function calculateSupplement(
  rules: PeriodRules,
  storedInput: LineInput,
  terminationDate: LocalDate,
): LineResult {
  const input = {
    ...storedInput,
    entries: listSettlementEntries(storedInput.entries, terminationDate, false),
    revisions: omitLateImss(rules.paymentDate, storedInput.revisions),
  };
  const pay = calculatePay(rules, input, { earnings: [], isFinalPay: true });
  return assembleLine(rules, input, pay, calculateSettlementIsr(rules, input, pay));
}
