import { Decimal, roundMoney, serializeMoney, ZERO } from '../../money';
import type { Concept } from '../items/concepts';
import { isPaidDay } from './employedDays';
import { calculateDueAmount, createEntryItem, selectEntries } from './entryAmounts';
import { getSavingsFundLimit, getWelfareLimit } from './exemptions';
import { createEarning, createUntaxedItem, sumAmounts, sumExempt, type Item } from './item';
import type { LineInput, PayEntry } from './lineInput';
import { calculatePrizeExcess, calculateVoucherExcess } from './sbc';
import type { TimeEarnings } from './timeEarnings';
import { isEntryInForce, type WageTerms } from './wageTerms';

interface EarningContext extends TimeEarnings {
  input: LineInput;
  /** On the line's last day. */
  terms: WageTerms;
  uma: Decimal;
}

/** Paid for each paid day, like the wage. It is in the fixed part of the SBC (LSS art. 30-I). */
function createDailyAllowance(entry: PayEntry, { days, wagePay }: EarningContext): Item {
  const paidDays = days.filter(isPaidDay);
  const dayCount = paidDays.filter(({ date }) => isEntryInForce(entry, date)).length;
  const allowanceDays = wagePay.daysWorked.times(dayCount).dividedBy(Math.max(1, paidDays.length));
  const dailyAmount = entry.amount ?? '0';
  const facts = { days: allowanceDays.toDecimalPlaces(4).toFixed(), dailyAmount };
  return createEarning(entry.concept, roundMoney(allowanceDays.times(dailyAmount)), {
    facts,
    entry,
  });
}

/** What the entry adds to the part of `earlierItems`, of the same concept, that enters the SBC. */
function calculateVariablePay(
  { concept }: PayEntry,
  amount: Decimal,
  earlierItems: Item[],
  { days, terms, uma }: EarningContext,
): Decimal {
  if (concept === 'welfare' || concept === 'savingsFund') return ZERO;
  if (concept === 'bonus' || concept === 'commission' || concept === 'transport') return amount;

  const dayCount = days.filter(isPaidDay).length;
  const total = sumAmounts(earlierItems.filter((item) => item.concept === concept)).plus(amount);
  const excess =
    concept === 'groceryVouchers'
      ? calculateVoucherExcess(total, uma, dayCount)
      : calculatePrizeExcess(total, terms.sbc, dayCount);
  return Decimal.min(amount, excess);
}

function findExemptionLimit(
  { concept }: PayEntry,
  earlierItems: Item[],
  { input, wagePay, terms, uma }: EarningContext,
): Decimal | undefined {
  if (concept === 'savingsFund') {
    const usedAmount = sumExempt(earlierItems, concept).plus(input.yearToDate.exemptSavingsFund);
    return getSavingsFundLimit(wagePay.amount, uma, usedAmount);
  }
  if (concept !== 'groceryVouchers' && concept !== 'welfare') return undefined;

  const usedAmount = sumExempt(earlierItems, 'groceryVouchers', 'welfare');
  return getWelfareLimit(terms.dailyWage, uma, usedAmount.plus(input.yearToDate.exemptWelfare));
}

function createEntryEarning(entry: PayEntry, earlierItems: Item[], context: EarningContext): Item {
  if (entry.concept === 'dailyAllowance') return createDailyAllowance(entry, context);
  if (entry.concept === 'reimbursement') return createEntryItem(entry, ZERO);

  const { amount, facts } = calculateDueAmount(entry, context.wagePay.amount);
  const limit = findExemptionLimit(entry, earlierItems, context);
  return createEarning(entry.concept, amount, {
    exempt: limit && Decimal.min(amount, limit),
    variablePay: calculateVariablePay(entry, amount, earlierItems, context),
    facts: limit ? { ...facts, exemptionLimit: serializeMoney(limit) } : facts,
    entry,
  });
}

/** Bonuses, benefits and reimbursements. A percentage is one of the wage. */
export function calculateEntryEarnings(context: EarningContext): Item[] {
  const entries = selectEntries(
    context.input.entries,
    'bonus',
    'commission',
    'punctualityBonus',
    'attendanceBonus',
    'dailyAllowance',
    'transport',
    'groceryVouchers',
    'welfare',
    'savingsFund',
    'reimbursement',
  );
  const items: Item[] = [];
  for (const entry of entries) items.push(createEntryEarning(entry, items, context));
  return items.filter(({ amount }) => !amount.isZero());
}

const offsetConcepts: Partial<Record<Concept, Concept>> = {
  groceryVouchers: 'paidInVouchers',
  savingsFund: 'employerSavingsDeposit',
};

export function isPaidInCash({ concept }: Item): boolean {
  return offsetConcepts[concept] === undefined;
}

/** Vouchers and the employer's savings deposit are income, and do not reach the bank account. */
export function listNonCashOffsets(earnings: Item[]): Item[] {
  return earnings.flatMap(({ concept, amount }) => {
    const offsetConcept = offsetConcepts[concept];
    return offsetConcept ? createUntaxedItem(offsetConcept, amount, {}) : [];
  });
}
