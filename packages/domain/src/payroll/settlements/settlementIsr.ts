import { Decimal, roundMoney, serializeMoney, sumValues, ZERO } from '../../money';
import { TAX_DAYS_PER_MONTH, WAGE_DAYS_PER_MONTH } from '../dayCounts';
import { calculateExcess } from '../engine/arithmetic';
import { calculateTax, describeTax } from '../engine/isr';
import { createUntaxedItem, sumTaxableIncome, type Item } from '../engine/item';
import type { LineInput } from '../engine/lineInput';
import type { Pay } from '../engine/pay';
import { earnsOnlyMinimumWage, type IsrWithholding } from '../engine/periodIsr';
import type { PeriodRules } from '../engine/periodRules';
import { severanceConcepts } from '../items/concepts';
import type { Facts, PartName } from '../items/facts';
import type { ItemPart } from '../items/schemas';
import { calculateSeveranceTax } from './severanceIsr';

type OrdinaryIsr = Omit<IsrWithholding, 'item'> & { parts: ItemPart[] };

const NO_ORDINARY_ISR: OrdinaryIsr = {
  parts: [],
  taxDays: ZERO,
  subsidy: ZERO,
  netSubsidyApplied: ZERO,
};

function listNonZeroPart(name: PartName, amount: Decimal, facts: Facts): ItemPart[] {
  return amount.isZero() ? [] : [{ name, amount: serializeMoney(amount), facts }];
}

function isSeverance({ concept }: Item): boolean {
  return severanceConcepts.includes(concept);
}

/**
 * LISR art. 96 and the decree of DOF 2024-05-01: the monthly table and subsidy on the month's whole
 * income, less what the month has withheld. An excess is not refunded.
 */
function calculateOrdinaryIsr(
  { monthlyTaxTable, subsidyRule }: PeriodRules,
  { monthToDate, appliesSubsidy }: LineInput,
  taxableIncome: Decimal,
): OrdinaryIsr {
  const monthIncome = Decimal.max(taxableIncome.plus(monthToDate.taxable), ZERO);
  const tax = calculateTax(monthlyTaxTable, monthIncome);
  const isEligible = appliesSubsidy && monthIncome.lte(subsidyRule.monthlyIncomeCap);
  const subsidy = isEligible ? roundMoney(subsidyRule.monthlyAmount) : ZERO;
  const subsidyApplied = Decimal.min(subsidy, tax);
  const earlierIsr = Decimal.min(monthToDate.ordinaryIsr, tax.minus(subsidyApplied));

  return {
    parts: [
      ...listNonZeroPart('tax', tax, {
        ...(!monthIncome.equals(taxableIncome) && { earlierIncome: monthToDate.taxable }),
        ...describeTax(monthlyTaxTable, monthIncome),
      }),
      ...listNonZeroPart('subsidyApplied', subsidyApplied.negated(), {
        monthIncome: serializeMoney(monthIncome),
        incomeCap: serializeMoney(subsidyRule.monthlyIncomeCap),
        monthlySubsidy: serializeMoney(subsidy),
      }),
      ...listNonZeroPart('withheldEarlier', earlierIsr.negated(), {
        paidAmount: monthToDate.ordinaryIsr,
      }),
    ],
    taxDays: calculateExcess(TAX_DAYS_PER_MONTH, new Decimal(monthToDate.taxDays)),
    subsidy: calculateExcess(subsidy, new Decimal(monthToDate.subsidy)),
    netSubsidyApplied: subsidyApplied.minus(monthToDate.netSubsidyApplied),
  };
}

/** One item: the tax on the month's ordinary income, and the tax on the severance pay. */
export function calculateSettlementIsr(
  rules: PeriodRules,
  input: LineInput,
  pay: Pay,
): IsrWithholding {
  const ordinaryItems = pay.items.filter((item) => !isSeverance(item));
  const { parts: ordinaryParts, ...totals } = earnsOnlyMinimumWage({ ...pay, items: ordinaryItems })
    ? NO_ORDINARY_ISR
    : calculateOrdinaryIsr(rules, input, sumTaxableIncome(ordinaryItems));
  const severanceTax = calculateSeveranceTax(
    rules.monthlyTaxTable,
    sumValues(pay.items.filter(isSeverance).map(({ taxable }) => taxable)),
    pay.terms.dailyWage.times(WAGE_DAYS_PER_MONTH),
  );

  const parts = [
    ...ordinaryParts,
    ...listNonZeroPart('severanceTax', severanceTax.amount, severanceTax.facts),
  ];
  const amount = sumValues(parts.map((part) => part.amount ?? 0));
  const item = createUntaxedItem('isr', amount, { parts });
  return { ...totals, item, severanceTax: severanceTax.amount };
}
