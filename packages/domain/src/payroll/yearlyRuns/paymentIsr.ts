import { Decimal, roundMoney, serializeMoney, ZERO } from '../../money';
import { DAYS_PER_YEAR, TAX_DAYS_PER_MONTH } from '../dayCounts';
import { calculateExcess } from '../engine/arithmetic';
import { calculateExactTax, calculateTax, describeTax, type TaxTable } from '../engine/isr';
import { createUntaxedItem, type Item } from '../engine/item';
import type { LineInput } from '../engine/lineInput';
import type { IsrWithholding } from '../engine/periodIsr';
import type { PeriodRules } from '../engine/periodRules';
import type { ItemPart } from '../items/schemas';
import type { IsrMethod } from './schemas';

const RATE_DECIMAL_COUNT = 4;

export interface TaxedPayment {
  taxable: Decimal;
  /** The ordinary one. */
  monthlyWage: Decimal;
}

/** Such a payment covers no days, and earns no subsidy of its own. */
function createWithholding(item: Item, subsidyReversed: Decimal = ZERO): IsrWithholding {
  return { item, taxDays: ZERO, subsidy: ZERO, netSubsidyApplied: ZERO.minus(subsidyReversed) };
}

function describeStep(name: ItemPart['name'], taxTable: TaxTable, income: Decimal): ItemPart {
  const tax = serializeMoney(calculateTax(taxTable, income));
  return { name, amount: null, facts: { ...describeTax(taxTable, income), tax } };
}

/** RLISR art. 174: the payment is taxed at the rate that its monthly portion adds to the wage. */
function withholdByArticle174(
  { monthlyTaxTable }: PeriodRules,
  { taxable, monthlyWage }: TaxedPayment,
): Item {
  const portion = taxable.times(TAX_DAYS_PER_MONTH).dividedBy(DAYS_PER_YEAR);
  const income = monthlyWage.plus(portion);
  const addedTax = calculateExcess(
    calculateExactTax(monthlyTaxTable, income),
    calculateExactTax(monthlyTaxTable, monthlyWage),
  );
  const amount = roundMoney(taxable.times(addedTax).dividedBy(portion));
  const facts = {
    taxableIncome: serializeMoney(taxable),
    monthlyWage: serializeMoney(monthlyWage),
    monthlyPortion: serializeMoney(portion),
    percent: addedTax.times(100).dividedBy(portion).toDecimalPlaces(RATE_DECIMAL_COUNT).toFixed(),
  };
  const parts = [
    describeStep('taxWithPayment', monthlyTaxTable, income),
    describeStep('taxOnWage', monthlyTaxTable, monthlyWage),
  ];
  return createUntaxedItem('isr', amount, { facts, parts });
}

/** For an item of art. 174 that gets another part, so that its parts add up to it. */
function moveRateToPart(item: Item): Item {
  const { taxableIncome, percent, ...facts } = item.facts;
  const amount = serializeMoney(item.amount);
  const part: ItemPart = { name: 'taxAtRate', amount, facts: { taxableIncome, percent } };
  return { ...item, facts, parts: [...(item.parts ?? []), part] };
}

/** LISR art. 96: what the payment adds to the month's tax. */
function withholdByArticle96(
  { monthlyTaxTable }: PeriodRules,
  { taxable, monthlyWage }: TaxedPayment,
): Item {
  const income = monthlyWage.plus(taxable);
  const taxWithPayment = calculateTax(monthlyTaxTable, income);
  const taxOnWage = calculateTax(monthlyTaxTable, monthlyWage);
  const parts: ItemPart[] = [
    {
      name: 'taxWithPayment',
      amount: serializeMoney(taxWithPayment),
      facts: describeTax(monthlyTaxTable, income),
    },
    {
      name: 'taxOnWage',
      amount: serializeMoney(taxOnWage.negated()),
      facts: describeTax(monthlyTaxTable, monthlyWage),
    },
  ];
  const facts = {
    taxableIncome: serializeMoney(taxable),
    monthlyWage: serializeMoney(monthlyWage),
  };
  return createUntaxedItem('isr', calculateExcess(taxWithPayment, taxOnWage), { facts, parts });
}

/**
 * The ISR on an aguinaldo or PTU that is paid apart from the wage. If it takes the month over the
 * subsidy's cap, it reverses the subsidy applied so far, because no ordinary period may follow.
 */
export function calculatePaymentIsr(
  rules: PeriodRules,
  { monthToDate }: LineInput,
  payment: TaxedPayment,
  method: IsrMethod,
): IsrWithholding {
  const { taxable, monthlyWage } = payment;
  if (taxable.isZero()) return createWithholding(createUntaxedItem('isr', ZERO, {}));

  const isArticle96 = method === 'article96';
  const item = (isArticle96 ? withholdByArticle96 : withholdByArticle174)(rules, payment);
  const monthIncome = Decimal.max(monthToDate.taxable, isArticle96 ? monthlyWage : 0).plus(taxable);
  const { monthlyIncomeCap } = rules.subsidyRule;
  const subsidyApplied = new Decimal(monthToDate.netSubsidyApplied);
  if (monthIncome.lte(monthlyIncomeCap) || subsidyApplied.lte(ZERO)) return createWithholding(item);

  const reversal: ItemPart = {
    name: 'subsidyReversed',
    amount: serializeMoney(subsidyApplied),
    facts: {
      monthIncome: serializeMoney(monthIncome),
      incomeCap: serializeMoney(monthlyIncomeCap),
    },
  };
  const { facts, parts = [] } = isArticle96 ? item : moveRateToPart(item);
  const amount = item.amount.plus(subsidyApplied);
  return createWithholding(
    createUntaxedItem('isr', amount, { facts, parts: [...parts, reversal] }),
    subsidyApplied,
  );
}
