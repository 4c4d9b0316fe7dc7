import { getServiceYear } from '../../attendance/leaves/vacationDays';
import { clampToEmployment, findEmployment } from '../../employees/employment';
import { ZERO, type Decimal } from '../../money';
import {
  calculateAdjustment,
  limitVacationExemption,
  listAppliedRevisions,
  sumRevisions,
} from './adjustment';
import { calculateExcess } from './arithmetic';
import { omitLateImss } from './contributionAdjustment';
import { calculateDeductionCaps, type DeductionCaps } from './deductionCaps';
import { createEntryItem, selectEntries } from './entryAmounts';
import { calculateEntryEarnings, isPaidInCash, listNonCashOffsets } from './entryEarnings';
import { getYearlyLimit } from './exemptions';
import { isDeduction, sumAmounts, sumExempt, sumTaxableIncome, type Item } from './item';
import type { LineInput, Revision } from './lineInput';
import type { PeriodRules } from './periodRules';
import { calculateTimeEarnings, type TimeEarnings } from './timeEarnings';
import { getWageTerms, type WageTerms } from './wageTerms';
import { withholdDeductions } from './withholding';

/** A line before its taxes and deductions. */
export interface Pay {
  timeEarnings: TimeEarnings;
  /** On the line's last day. */
  terms: WageTerms;
  /** Earnings and other payments, and the deductions that take some of them back. */
  items: Item[];
  /** Those of the input, within the legal limits. Also those that the clerk has waived. */
  revisions: Revision[];
  /** What those deductions have left of each cap. */
  caps: DeductionCaps;
  shortfall: Decimal;
  /** The part of a negative adjustment that later lines deduct. */
  carriedDebt: Decimal;
}

/** What a final settlement adds to a line. */
export interface PayExtras {
  earnings: Item[];
  /** These replace the caps that follow from the wage. */
  caps?: DeductionCaps;
  /** No later line can take anything back, so recoveries may use the exempt pay too. */
  isFinalPay?: boolean;
}

/** For a line that covers no day: those of the period's last day, or of the employment's. */
export function getFinalTerms({ days }: PeriodRules, input: LineInput): WageTerms {
  const lastDay = days.at(-1);
  const employment =
    lastDay && (findEmployment(input.employments, '', lastDay.date) ?? input.employments.at(-1));
  if (!employment) throw new RangeError('days and employments must not be empty');

  const date = clampToEmployment(employment, lastDay.date);
  const serviceYear = getServiceYear(employment.hireDate, date);
  return getWageTerms(input, { ...lastDay, date, serviceYear });
}

/** The debt was taxed when it was paid, so repaying it reduces the taxable income. */
function listOverpayments({ entries }: LineInput): Item[] {
  return selectEntries(entries, 'overpayment').map((entry) => {
    const item = createEntryItem(entry, ZERO);
    return { ...item, taxable: item.amount };
  });
}

/** At the minimum wage the premium is exempt whatever the limit (LISR art. 93-I). */
function limitRevisions(
  input: LineInput,
  { items }: TimeEarnings,
  terms: WageTerms,
  uma: Decimal,
): Revision[] {
  if (input.revisions.length === 0 || terms.isMinimumWage) return input.revisions;

  const limit = getYearlyLimit('vacationPremium', uma, input.yearToDate.exemptVacationPremium);
  return limitVacationExemption(
    input.revisions,
    calculateExcess(limit, sumExempt(items, 'vacationPremium')),
  );
}

/** Time earnings, entries, `extras` and the adjustment for final periods. */
export function calculatePay(
  rules: PeriodRules,
  input: LineInput,
  extras: PayExtras = { earnings: [] },
): Pay {
  const timeEarnings = calculateTimeEarnings(rules, input);
  const terms = timeEarnings.days.at(-1)?.terms ?? getFinalTerms(rules, input);
  const { uma } = rules.paymentParameters.values;
  const firstDate = rules.days[0]?.date ?? rules.paymentDate;
  const revisions = omitLateImss(firstDate, limitRevisions(input, timeEarnings, terms, uma));
  const adjustment = calculateAdjustment(listAppliedRevisions(revisions, input));
  const recovery = adjustment && isDeduction(adjustment) ? adjustment : undefined;
  const earnings = [
    ...timeEarnings.items,
    ...(adjustment && !recovery ? [adjustment] : []),
    ...calculateEntryEarnings({ input, terms, uma, ...timeEarnings }),
    ...extras.earnings,
  ];

  // Recoveries come before ISR, so they take at most the taxable pay in cash.
  const cashEarnings = earnings.filter(isPaidInCash);
  const recoveries = withholdDeductions(
    [...(recovery ? [recovery] : []), ...listOverpayments(input)],
    extras.isFinalPay ? sumAmounts(cashEarnings) : sumTaxableIncome(cashEarnings),
    extras.caps ?? calculateDeductionCaps(timeEarnings.wagePay, terms),
  );
  return {
    timeEarnings,
    terms,
    items: [...earnings, ...listNonCashOffsets(earnings), ...recoveries.items],
    revisions,
    caps: recoveries.remainingCaps,
    shortfall: recoveries.shortfall,
    carriedDebt: recovery ? recovery.amount.minus(recoveries.items[0]?.amount ?? ZERO) : ZERO,
  };
}

/** The part of the year's exempt vacation premium that the line's adjustment pays or takes back. */
export function sumRevisedVacationExempt({ revisions }: Pay, input: LineInput): Decimal {
  return sumRevisions(listAppliedRevisions(revisions, input), 'exemptVacationPremium');
}
