import { serializeMoney, ZERO, type Decimal } from '../../money';
import type { ItemPart } from '../items/schemas';
import { calculateExcess } from './arithmetic';
import { calculateTax, describeTax } from './isr';
import { createUntaxedItem, isEarning, sumTaxableIncome, type Item } from './item';
import type { LineInput } from './lineInput';
import type { Pay } from './pay';
import type { PeriodRules } from './periodRules';
import { calculateSubsidy } from './subsidy';

/** A line's ISR, and what the month's later lines need to know about it. */
export interface IsrWithholding {
  item: Item;
  taxDays: Decimal;
  subsidy: Decimal;
  /** The part of `subsidy` that reduced the tax, less the subsidy that the line reverses. */
  netSubsidyApplied: Decimal;
  /** The part of `item` that is on severance pay. */
  severanceTax?: Decimal;
}

/** LISR art. 96: nothing is withheld from an employee whose only taxable pay is the minimum wage. */
export function earnsOnlyMinimumWage({ timeEarnings, terms, items }: Pay): boolean {
  return (
    terms.isMinimumWage &&
    timeEarnings.days.every((day) => day.terms.isMinimumWage) &&
    items
      .filter((item) => isEarning(item) && !item.taxable.isZero())
      .every(({ concept }) => concept === 'wage' || concept === 'retroactivePay')
  );
}

/**
 * LISR art. 96 and the decree of DOF 2024-05-01: the subsidy reduces the tax, at most to zero. The
 * rest of it is neither paid nor carried forward.
 */
export function calculateIsr(
  { taxTable, subsidyRule }: PeriodRules,
  input: LineInput,
  taxableIncome: Decimal,
): IsrWithholding {
  const { taxDays } = subsidyRule;
  const tax = calculateTax(taxTable, taxableIncome);
  const { subsidy, subsidyReversed, facts } = calculateSubsidy(subsidyRule, input, taxableIncome);
  const remainingTax = calculateExcess(tax, subsidy);
  const subsidyApplied = tax.minus(remainingTax);

  const taxFacts = { taxDays: taxDays.toFixed(), ...describeTax(taxTable, taxableIncome) };
  const parts: ItemPart[] = [{ name: 'tax', amount: serializeMoney(tax), facts: taxFacts }];
  if (!subsidyApplied.isZero()) {
    parts.push({ name: 'subsidyApplied', amount: serializeMoney(subsidyApplied.negated()), facts });
  }
  if (!subsidyReversed.isZero()) {
    parts.push({ name: 'subsidyReversed', amount: serializeMoney(subsidyReversed), facts });
  }
  // Above the income cap there is no part for the subsidy, so the item says why.
  const isAboveCap = facts.subsidy === undefined && subsidyReversed.isZero();
  const details = { facts: isAboveCap ? facts : {}, parts };
  return {
    item: createUntaxedItem('isr', remainingTax.plus(subsidyReversed), details),
    taxDays,
    subsidy,
    netSubsidyApplied: subsidyApplied.minus(subsidyReversed),
  };
}

export function calculatePeriodIsr(rules: PeriodRules, input: LineInput, pay: Pay): IsrWithholding {
  if (!earnsOnlyMinimumWage(pay)) return calculateIsr(rules, input, sumTaxableIncome(pay.items));

  const facts = { minimumWage: serializeMoney(pay.terms.minimumWage) };
  const item = createUntaxedItem('isr', ZERO, { facts });
  return { item, taxDays: rules.subsidyRule.taxDays, subsidy: ZERO, netSubsidyApplied: ZERO };
}
