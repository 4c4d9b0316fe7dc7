import type { LocalDate } from '../../../calendar';
import type { WithholdingNotice } from '../../../employees/infonavitCredit';
import { normalizeIdentifier } from '../../../identifiers';
import { findNotice } from '../../engine/infonavit';
import type { LeftOutReason } from '../schemas';
import {
  creditMovementCodes,
  fitsCreditValue,
  listCreditFields,
  type DatedCredit,
} from './records';
import { isInsuredOn, type SuaEntry, type SuaScope, type SuaSource } from './source';

function getCreditNumber(source: SuaSource, notice: WithholdingNotice): string {
  return normalizeIdentifier(notice.creditNumber ?? source.infonavitCredit ?? '');
}

/** The credit that is withheld on `date`. */
export function findCredit(source: SuaSource, date: LocalDate): DatedCredit | null {
  const notice = findNotice(source, date);
  if (!notice) return null;
  return { number: getCreditNumber(source, notice), notice, date };
}

export function findCreditProblem({ number, notice }: DatedCredit): LeftOutReason | null {
  if (!/^\d{10}$/.test(number)) return 'invalidCreditNumber';
  return fitsCreditValue(notice) ? null : 'invalidCreditValue';
}

function createCreditEntry(code: string, credit: DatedCredit): SuaEntry {
  const listFields = (): string[] => listCreditFields(code, credit);
  return { fileName: 'cred', date: credit.date, problem: findCreditProblem(credit), listFields };
}

function getStartCode(source: SuaSource, { number, notice, date }: DatedCredit): string {
  const notices = source.notices.filter((other) => getCreditNumber(source, other) === number);
  const isFirstDay = notice.startDate === date && notice === notices.at(-1);
  return isFirstDay ? creditMovementCodes.start : creditMovementCodes.restart;
}

function getChangeCode(previous: DatedCredit, current: DatedCredit): string {
  if (previous.number !== current.number) return creditMovementCodes.numberChange;
  const isSameType = previous.notice.type === current.notice.type;
  return isSameType ? creditMovementCodes.valueChange : creditMovementCodes.typeChange;
}

/** A termination stops the credit in SUA, so a rehire on `date` starts it again. */
export function listRehireCreditEntries(source: SuaSource, date: LocalDate): SuaEntry[] {
  const credit = findCredit(source, date);
  return credit ? [createCreditEntry(getStartCode(source, credit), credit)] : [];
}

function findNoticeEntry(scope: SuaScope, source: SuaSource, date: LocalDate): SuaEntry | null {
  const previous = findCredit(source, scope.rules.getPreviousDate(date));
  const current = findCredit(source, date);
  if (!current) {
    return previous && createCreditEntry(creditMovementCodes.suspension, { ...previous, date });
  }
  const code = previous ? getChangeCode(previous, current) : getStartCode(source, current);
  return createCreditEntry(code, current);
}

/** The notices that take effect in the month, after the employee's first insured day. */
export function listNoticeEntries(scope: SuaScope, source: SuaSource): SuaEntry[] {
  const { month, rules } = scope;
  const dates = source.notices.flatMap(({ startDate, suspensionDate }) => [
    startDate,
    suspensionDate,
  ]);
  return [...new Set(dates)]
    .filter((date): date is LocalDate => !!date && month.start <= date && date <= month.end)
    .filter((date) =>
      [rules.getPreviousDate(date), date].every((day) => isInsuredOn(scope, source, day)),
    )
    .flatMap((date) => findNoticeEntry(scope, source, date) ?? []);
}
