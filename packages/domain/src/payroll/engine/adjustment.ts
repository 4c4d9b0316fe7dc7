import { Decimal, serializeMoney, sumValues, ZERO } from '../../money';
import type { DateRange } from '../frequency';
import type { ItemPart } from '../items/schemas';
import { calculateExcess } from './arithmetic';
import { createEarning, type Item } from './item';
import type { Difference, LineInput, Revision, TimePay } from './lineInput';

/** The revisions that the line pays or takes back. */
export function listAppliedRevisions(revisions: Revision[], { entered }: LineInput): Revision[] {
  return entered.waivesAdjustment ? [] : revisions;
}

export function sumRevisions(revisions: Revision[], name: keyof TimePay): Decimal {
  return sumValues(revisions.map((revision) => revision[name]));
}

/**
 * LISR art. 93-XIV: a revision has the exemption that was left in its own period, and later lines may
 * have used it. `remainingLimit` is what is left today.
 */
export function limitVacationExemption(revisions: Revision[], remainingLimit: Decimal): Revision[] {
  let excess = calculateExcess(sumRevisions(revisions, 'exemptVacationPremium'), remainingLimit);
  return revisions.map((revision) => {
    const reduction = Decimal.min(excess, Decimal.max(revision.exemptVacationPremium, ZERO));
    excess = excess.minus(reduction);
    return {
      ...revision,
      exempt: serializeMoney(Decimal.sub(revision.exempt, reduction)),
      exemptVacationPremium: serializeMoney(Decimal.sub(revision.exemptVacationPremium, reduction)),
    };
  });
}

export function describeDifference(
  { start, end }: DateRange,
  { amount, owedAmount }: Difference,
  sign: number,
): ItemPart {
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
export function calculateAdjustment(revisions: Revision[]): Item | undefined {
  const difference = sumRevisions(revisions, 'amount');
  if (difference.isZero()) return undefined;

  const sign = difference.isNegative() ? -1 : 1;
  const amount = difference.abs();
  const details = {
    exempt: sumRevisions(revisions, 'exempt').times(sign).clamp(ZERO, amount),
    variablePay: sumRevisions(revisions, 'variablePay'),
    parts: revisions
      .filter((revision) => !new Decimal(revision.amount).isZero())
      .map((revision) => describeDifference(revision, revision, sign)),
  };
  if (sign > 0) return createEarning('retroactivePay', amount, details);

  const isOverpayment = revisions.some(({ isWageLower }) => isWageLower);
  return createEarning(isOverpayment ? 'overpayment' : 'unworkedTime', amount, details);
}
