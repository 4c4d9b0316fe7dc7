import { Decimal, roundMoney, serializeMoney } from '../../money';
import type { Concept, EntryConcept } from '../items/concepts';
import type { Facts } from '../items/facts';
import { applyPercent, calculateExcess } from './arithmetic';
import { createUntaxedItem, type Item } from './item';
import type { PayEntry } from './lineInput';

export interface DueAmount {
  amount: Decimal;
  facts: Facts;
}

export function selectEntries(entries: PayEntry[], ...concepts: EntryConcept[]): PayEntry[] {
  return entries
    .filter(({ concept }) => concepts.includes(concept))
    .sort((first, second) => concepts.indexOf(first.concept) - concepts.indexOf(second.concept));
}

/** The entry's amount, or its percentage of `base`, up to what is left of its total. */
export function calculateDueAmount(entry: PayEntry, base: Decimal): DueAmount {
  const { percent, totalAmount, paidAmount } = entry;
  const due: DueAmount =
    percent === null
      ? { amount: new Decimal(entry.amount ?? 0), facts: {} }
      : {
          amount: roundMoney(applyPercent(base, new Decimal(percent))),
          facts: { base: serializeMoney(base), percent },
        };
  if (totalAmount === null) return due;

  const balance = calculateExcess(new Decimal(totalAmount), new Decimal(paidAmount));
  const isPaidAtOnce = balance.equals(totalAmount) && due.amount.gte(balance);
  return {
    amount: Decimal.min(due.amount, balance),
    facts: isPaidAtOnce
      ? due.facts
      : { ...due.facts, totalAmount, balance: serializeMoney(balance) },
  };
}

/** A deduction or an other payment, before any limit. */
export function createEntryItem(
  entry: PayEntry,
  base: Decimal,
  concept: Concept = entry.concept,
): Item {
  const { amount, facts } = calculateDueAmount(entry, base);
  return createUntaxedItem(concept, amount, { facts, entry });
}
