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

/** The credit that is withheld on `date`. */
export function findCredit(source: SuaSource, date: LocalDate): DatedCredit | null {
  const notice = findNotice(source, date);
  if (!notice) return null;
  return { number: normalizeIdentifier(source.infonavitCredit ?? ''), notice, date };
}

export function findCreditProblem({ number, notice }: DatedCredit): LeftOutReason | null {
  if (!/^\d{10}$/.test(number)) return 'invalidCreditNumber';
  return fitsCreditValue(notice) ? null : 'invalidCreditValue';
}

function createCreditEntry(code: string, credit: DatedCredit): SuaEntry {
  const listFields = (): string[] => listCreditFields(code, credit);
  return { fileName: 'cred', date: credit.date, problem: findCreditProblem(credit), listFields };
}

function getStartCode({ notices }: SuaSource, notice: WithholdingNotice, date: LocalDate): string {
  const isFirstDay = notice.startDate === date && notice === notices.at(-1);
  return isFirstDay ? creditMovementCodes.start : creditMovementCodes.restart;
}

/** A termination stops the credit in SUA, so a rehire on `date` starts it again. */
export function listRehireCreditEntries(source: SuaSource, date: LocalDate): SuaEntry[] {
  const credit = findCredit(source, date);
  return credit ? [createCreditEntry(getStartCode(source, credit.notice, date), credit)] : [];
}

function findNoticeEntry(scope: SuaScope, source: SuaSource, date: LocalDate): SuaEntry | null {
  const previous = findCredit(source, scope.rules.getPreviousDate(date));
  const current = findCredit(source, date);
  if (!current) {
    return previous && createCreditEntry(creditMovementCodes.suspension, { ...previous, date });
  }
  if (!previous) return createCreditEntry(getStartCode(source, current.notice, date), current);

  const isSameType = previous.notice.type === current.notice.type;
  return createCreditEntry(creditMovementCodes[isSameType ? 'valueChange' : 'typeChange'], current);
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
