import { Decimal } from '../../../money';
import { isCharge } from '../lineAmounts';
import { getDayNumber, listDayOffsets, NEAR_DAY_COUNT } from './dates';
import { splitWords } from './lineText';
import type { MatchingRule, PendingLine, UnmatchedTransaction } from './types';

/** A `Comisión Federal`, `Nacional` or `Estatal` is a utility. */
const FEE_PATTERN =
  /\bcomision(es)?\b(?! (federal|fed|nacional|estatal|municipal|del? agua)\b)|^(iva (de |por )?)?(com|comis|serv banca internet|anualidad|membresia|manejo de cuenta)\b/;
/** Elsewhere in a description, the word may be a salesperson's commission. */
const SURE_FEE_PATTERN = /^((iva|i v a) (de |por )?)?(comision|com|serv banca internet)\b/;
const MAX_SURE_AMOUNT = 5000;

const NEAR_OFFSETS = listDayOffsets(NEAR_DAY_COUNT);

function normalizeDescription({ description }: PendingLine): string {
  return splitWords(description).join(' ');
}

export function mayBeFee(line: PendingLine): boolean {
  return isCharge(line) && FEE_PATTERN.test(normalizeDescription(line));
}

/** `unpairedTransactions` are the recorded ones that no line matches. */
export function createFeeRule(unpairedTransactions: UnmatchedTransaction[]): MatchingRule {
  const recordedFeeKeys = new Set(
    unpairedTransactions
      .filter(({ kind }) => kind === 'fee')
      .map(({ bankAccountId, date }) => `${bankAccountId} ${getDayNumber(date)}`),
  );

  return (line) => {
    if (!mayBeFee(line)) return undefined;

    // A bank charges a fee and its VAT on two lines, and the user may have recorded their sum.
    const mayBeRecorded = NEAR_OFFSETS.some((dayOffset) =>
      recordedFeeKeys.has(`${line.bankAccountId} ${line.dayNumber + dayOffset}`),
    );
    const isSure =
      SURE_FEE_PATTERN.test(normalizeDescription(line)) &&
      Decimal.abs(line.amount).lessThanOrEqualTo(MAX_SURE_AMOUNT) &&
      !mayBeRecorded;
    return { match: { kind: 'fee' }, isSure };
  };
}
