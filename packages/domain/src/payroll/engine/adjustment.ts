import { Decimal, serializeMoney, sumValues, ZERO } from '../../money';
import type { ItemPart } from '../items/schemas';
import { createEarning, type Item } from './item';
import type { LineInput, Revision, TimePay } from './lineInput';

/** The revisions that the line pays or takes back. */
export function listAppliedRevisions({ revisions, entered }: LineInput): Revision[] {
  return entered.waivesAdjustment ? [] : revisions;
}

export function sumRevisions(revisions: Revision[], name: keyof TimePay): Decimal {
  return sumValues(revisions.map((revision) => revision[name]));
}

function describeRevision({ start, end, amount, owedAmount }: Revision, sign: number): ItemPart {
  const paidAmount = serializeMoney(Decimal.sub(owedAmount, amount));
  return {
    name: 'revisedPeriod',
    amount: serializeMoney(Decimal.mul(amount, sign)),
    facts: { from: start, to: end, owedAmount, paidAmount },
  };
}

/**
 * The one item for all changes to final periods: an earning, or a deduction that is still to be
 * limited. Time that was paid and not worked is taken back in full. A wage that was paid too high is
 * an overpayment under LFT art. 110-I.
 */
export function calculateAdjustment(input: LineInput): Item | undefined {
  const revisions = listAppliedRevisions(input);
  const difference = sumRevisions(revisions, 'amount');
  if (difference.isZero()) return undefined;

  const sign = difference.isNegative() ? -1 : 1;
  const amount = difference.abs();
  const details = {
    exempt: sumRevisions(revisions, 'exempt').times(sign).clamp(ZERO, amount),
    variablePay: sumRevisions(revisions, 'variablePay'),
    parts: revisions.map((revision) => describeRevision(revision, sign)),
  };
  if (sign > 0) return createEarning('retroactivePay', amount, details);

  const isOverpayment = revisions.some(({ isWageLower }) => isWageLower);
  return createEarning(isOverpayment ? 'overpayment' : 'unworkedTime', amount, details);
}
