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
): IsrWithholding {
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
  return createWithholding(createUntaxedItem('isr', amount, { facts, parts }));
}

/**
 * LISR art. 96: what the payment adds to the month's tax. If it takes the month over the subsidy's
 * cap, the subsidy applied so far is reversed. The month's last ordinary period denies the rest.
 */
function withholdByArticle96(
  { monthlyTaxTable, subsidyRule }: PeriodRules,
  { monthToDate }: LineInput,
  { taxable, monthlyWage }: TaxedPayment,
): IsrWithholding {
  const income = monthlyWage.plus(taxable);
  const taxWithPayment = calculateTax(monthlyTaxTable, income);
  const taxOnWage = calculateTax(monthlyTaxTable, monthlyWage);
  const subsidyReversed = income.gt(subsidyRule.monthlyIncomeCap)
    ? Decimal.max(monthToDate.netSubsidyApplied, ZERO)
    : ZERO;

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
  if (!subsidyReversed.isZero()) {
    const incomeCap = serializeMoney(subsidyRule.monthlyIncomeCap);
    const facts = { monthIncome: serializeMoney(income), incomeCap };
    parts.push({ name: 'subsidyReversed', amount: serializeMoney(subsidyReversed), facts });
  }
  const amount = calculateExcess(taxWithPayment, taxOnWage).plus(subsidyReversed);
  const facts = {
    taxableIncome: serializeMoney(taxable),
    monthlyWage: serializeMoney(monthlyWage),
  };
  return createWithholding(createUntaxedItem('isr', amount, { facts, parts }), subsidyReversed);
}

/** The ISR on an aguinaldo or PTU that is paid apart from the wage. */
export function calculatePaymentIsr(
  rules: PeriodRules,
  input: LineInput,
  payment: TaxedPayment,
  method: IsrMethod,
): IsrWithholding {
  if (payment.taxable.isZero()) return createWithholding(createUntaxedItem('isr', ZERO, {}));
  return method === 'article174'
    ? withholdByArticle174(rules, payment)
    : withholdByArticle96(rules, input, payment);
}
