import { Decimal, serializeMoney, ZERO } from '../../money';
import { calculateExcess } from './arithmetic';
import { createEntryItem, selectEntries } from './entryAmounts';
import { createUntaxedItem, isDeduction, isEarning, sumAmounts, type Item } from './item';
import type { DeductionName, EnteredValues } from '../lineSchemas';
import type { LineInput } from './lineInput';
import type { Pay } from './pay';
import type { PeriodRules } from './periodRules';
import { withholdDeductions, type Withholding } from './withholding';

export type StatutoryDeductions = Record<DeductionName, Item>;

function applyEnteredValue(item: Item, enteredAmount: EnteredValues[DeductionName]): Item {
  if (enteredAmount === null) return item;
  const facts = { ...item.facts, calculatedAmount: serializeMoney(item.amount), enteredAmount };
  return { ...item, amount: new Decimal(enteredAmount), facts };
}

/** LISR art. 97: a credit from the annual adjustment is offset against later withholdings. */
function listIsrCredits({ entries }: LineInput, withheldIsr: Decimal): Item[] {
  const requests = selectEntries(entries, 'isrCredit').map((entry) => createEntryItem(entry, ZERO));
  return withholdDeductions(requests, withheldIsr, {}).items.filter(({ amount }) => amount.gt(0));
}

/** LISR art. 97: a balance due from the annual adjustment. It starts in December of its tax year. */
function listAnnualIsr({ paymentDate }: PeriodRules, { entries }: LineInput): Item[] {
  const isDecember = paymentDate.slice('YYYY-'.length, 'YYYY-MM'.length) === '12';
  return selectEntries(entries, 'annualIsr').map((entry) => {
    const isSameYear =
      isDecember && entry.startDate.startsWith(paymentDate.slice(0, 'YYYY-MM'.length));
    return createEntryItem(entry, ZERO, isSameYear ? 'annualIsr' : 'priorYearIsr');
  });
}

/** LFT art. 110-V. A percentage is one of the earnings after `taxes`, which `credits` reduce. */
function listAlimony(
  { entries }: LineInput,
  { items }: Pay,
  taxes: Item[],
  credits: Item[],
): Item[] {
  const alimonyEntries = selectEntries(entries, 'alimony');
  if (alimonyEntries.length === 0) return [];

  const recoveries = items.filter((item) => isDeduction(item) && !item.taxable.isZero());
  const base = calculateExcess(
    sumAmounts([...items.filter(isEarning), ...credits]),
    sumAmounts([...recoveries, ...taxes]),
  );
  return alimonyEntries.map((entry) => createEntryItem(entry, base));
}

/** LFT arts. 110-I, 110-IV, 110-VI and 110-VII. A percentage is one of the wage. */
function listWageDeductions({ entries }: LineInput, { items, timeEarnings }: Pay): Item[] {
  const entryItems = selectEntries(
    entries,
    'fonacot',
    'unionDues',
    'wageAdvance',
    'loan',
    'damages',
    'savingsBank',
  ).map((entry) => createEntryItem(entry, timeEarnings.wagePay.amount));
  // LISR art. 27-XI: the employee deposits as much as the employer.
  const savingsDeposits = items
    .filter(({ concept }) => concept === 'savingsFund')
    .map(({ amount }) => createUntaxedItem('employeeSavingsDeposit', amount, {}));
  return [...entryItems, ...savingsDeposits];
}

/** Every deduction after the recoveries of `pay`, in the legal order, with any ISR credit. */
export function calculateDeductions(
  rules: PeriodRules,
  input: LineInput,
  pay: Pay,
  statutory: StatutoryDeductions,
): Withholding {
  const { entered } = input;
  const isr = applyEnteredValue(statutory.isr, entered.isr);
  const imss = applyEnteredValue(statutory.imss, entered.imss);
  const infonavit = applyEnteredValue(statutory.infonavit, entered.infonavit);
  const cashPay = pay.items.reduce(
    (sum, item) => (isDeduction(item) ? sum.minus(item.amount) : sum.plus(item.amount)),
    ZERO,
  );
  const credits = listIsrCredits(input, Decimal.min(isr.amount, cashPay));

  const taxes = [isr, ...listAnnualIsr(rules, input), imss];
  const requests = [
    ...taxes,
    ...listAlimony(input, pay, taxes, credits),
    infonavit,
    ...listWageDeductions(input, pay),
  ].filter(
    // A zero with a reason, such as the minimum wage, stays on the payslip.
    ({ amount, entry, facts, parts = [] }) =>
      !amount.isZero() || (!entry && parts.length + Object.keys(facts).length > 0),
  );
  const withholding = withholdDeductions(requests, cashPay.plus(sumAmounts(credits)), pay.caps);
  return { ...withholding, items: [...credits, ...withholding.items] };
}
