import { Decimal } from '../../../money';
import { isCharge } from '../lineAmounts';
import { getDayNumber, NEAR_OFFSETS } from './dates';
import { splitWords } from '../../../text';
import type { MatchingRule, PendingLine, UnmatchedTransaction } from './types';

const FEE_PATTERN =
  /\bcomision(es)?\b|^(iva (de |por )?)?(com|comis|serv banca internet|anualidad|membresia|manejo de cuenta)\b/;
const UTILITY_PATTERN = /\bcom(is|ision)? (federal|fed|nacional|estatal|municipal|del? agua)\b/;
/** With any other word, the line may be a salesperson's commission or a purchase at `COM MEXICANA`. */
const SURE_FEE_WORDS = new Set(
  splitWords(`
    comision comisiones com comis iva i.v.a. anualidad membresia anual mensual de del por en
    spei tef transferencia transferencias orden pago cheque cheques manejo administracion cuenta
    serv servicio banca bca internet linea ref referencia numerica autorizacion
  `),
);
const MAX_SURE_AMOUNT = 5000;

function hasOnlyFeeWords({ description }: PendingLine): boolean {
  return splitWords(description).every((word) => SURE_FEE_WORDS.has(word) || /^\d+$/.test(word));
}

export function mayBeFee(line: PendingLine): boolean {
  if (!isCharge(line)) return false;
  const text = splitWords(line.description).join(' ');
  return FEE_PATTERN.test(text) && !UTILITY_PATTERN.test(text);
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
      hasOnlyFeeWords(line) &&
      Decimal.abs(line.amount).lessThanOrEqualTo(MAX_SURE_AMOUNT) &&
      !mayBeRecorded;
    return { match: { kind: 'fee' }, isSure };
  };
}
