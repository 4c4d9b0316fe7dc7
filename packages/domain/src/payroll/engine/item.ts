import { serializeMoney, sumValues, ZERO, type Decimal } from '../../money';
import { getItemKind, satKeys, severanceConcepts, type Concept } from '../items/concepts';
import type { Facts } from '../items/facts';
import type { ItemPart, PayItem } from '../items/schemas';
import type { PayEntry } from './lineInput';

/** A `PayItem` while its line is calculated. Its amounts are rounded. */
export interface Item {
  concept: Concept;
  amount: Decimal;
  /** Of a deduction, the part that reduces the taxable income. */
  taxable: Decimal;
  /** The part that enters the next bimester's SBC. Negative in a deduction that takes pay back. */
  variablePay: Decimal;
  facts: Facts;
  parts?: ItemPart[];
  entry?: PayEntry;
}

type ItemDetails = Partial<Pick<Item, 'variablePay' | 'facts' | 'parts' | 'entry'>>;

/** Fully taxable unless `exempt` is given. */
export function createEarning(
  concept: Concept,
  amount: Decimal,
  { exempt, variablePay = ZERO, facts = {}, parts, entry }: ItemDetails & { exempt?: Decimal },
): Item {
  const taxable = exempt ? amount.minus(exempt) : amount;
  return { concept, amount, taxable, variablePay, facts, parts, entry };
}

/** A deduction or an other payment, which leaves the taxable income as it is. */
export function createUntaxedItem(
  concept: Concept,
  amount: Decimal,
  { facts = {}, parts, entry }: ItemDetails,
): Item {
  return { concept, amount, taxable: ZERO, variablePay: ZERO, facts, parts, entry };
}

export function isDeduction({ concept }: Pick<Item, 'concept'>): boolean {
  return getItemKind(concept) === 'deduction';
}

export function isEarning({ concept }: Pick<Item, 'concept'>): boolean {
  return getItemKind(concept) === 'earning';
}

export function getExempt(item: Item): Decimal {
  // `createEarning` gives a fully taxable item one object for both amounts.
  return item.taxable !== item.amount && isEarning(item) ? item.amount.minus(item.taxable) : ZERO;
}

export function sumAmounts(items: Item[]): Decimal {
  return sumValues(items.map(({ amount }) => amount));
}

export function sumExempt(items: Item[], ...concepts: Concept[]): Decimal {
  return sumValues(items.filter(({ concept }) => concepts.includes(concept)).map(getExempt));
}

/** The base of the period's ISR, which leaves out severance payments. */
export function sumTaxableIncome(items: Item[]): Decimal {
  return sumValues(
    items
      .filter(({ concept, taxable }) => !taxable.isZero() && !severanceConcepts.includes(concept))
      .map((item) => (isDeduction(item) ? item.taxable.negated() : item.taxable)),
  );
}

export function serializeItem(item: Item): PayItem {
  const { concept, facts, parts, entry } = item;
  const amount = serializeMoney(item.amount);
  return {
    concept,
    kind: getItemKind(concept),
    satKey: satKeys[concept],
    amount,
    taxable: item.taxable === item.amount ? amount : serializeMoney(item.taxable),
    exempt: serializeMoney(getExempt(item)),
    facts,
    parts,
    entryId: entry?.id,
    description: entry?.description ?? undefined,
  };
}
