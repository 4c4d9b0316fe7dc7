import type { LocalDate } from '../../calendar';
import { groupItems } from '../../groupItems';
import { serializeMoney } from '../../money';
import type { DateRange } from '../frequency';
import { findCoverage, findRegistrationId, listChangeDates, type CoverageSource } from './coverage';
import type { CoverageRules } from './coverageRules';
import {
  createCancellation,
  createHire,
  createSalaryChange,
  createTermination,
  type CoverageChange,
  type FiledMovement,
  type Movement,
} from './movements';

/** By registration id, the SBC at which IMSS has the employee insured. */
type ImssRecord = Map<string, string | null>;

/** The SBC that IMSS had on record at the end of `asOf`, from the opening figures. */
export interface RegisteredSbc {
  asOf: LocalDate;
  sbc: string;
}

function applyMovement(record: ImssRecord, { type, registrationId, sbc }: FiledMovement): void {
  if (type === 'termination' || type === 'cancellation') record.delete(registrationId);
  else if (type === 'hire' || record.has(registrationId)) record.set(registrationId, sbc);
}

/** What makes `record` agree with the day's coverage. `earlierIds` were in it the day before. */
function listDifferences(
  change: CoverageChange,
  record: ImssRecord,
  earlierIds: string[],
): Movement[] {
  const { current } = change;
  const movements = [...record.keys()]
    .filter((id) => id !== current?.registrationId)
    .map((id) => (earlierIds.includes(id) ? createTermination : createCancellation)(change, id));
  if (!current) return movements;

  if (!record.has(current.registrationId)) return [...movements, createHire(change, current)];
  if (record.get(current.registrationId) === serializeMoney(current.terms.sbc)) return movements;
  return [...movements, createSalaryChange(change, current)];
}

/** The opening's SBC, as if a salary change had been filed for the day after it. */
export function listOpeningMovements(
  source: CoverageSource,
  rules: CoverageRules,
  opening: RegisteredSbc | null,
): FiledMovement[] {
  const registrationId = opening && findRegistrationId(source, rules, opening.asOf);
  if (!opening || !registrationId) return [];
  const date = rules.getNextDate(opening.asOf);
  return [{ type: 'salaryChange', registrationId, date, sbc: opening.sbc }];
}

/**
 * The movements dated in `range` that IMSS lacks, oldest first. Its record is taken to be right on
 * the day before `range`, and to follow `filedMovements`, which are in filing order, from then on.
 */
export function listDueMovements(
  source: CoverageSource,
  rules: CoverageRules,
  range: DateRange,
  filedMovements: FiledMovement[],
): Movement[] {
  const filedByDate = groupItems(filedMovements, ({ type, date }) =>
    type === 'termination' ? rules.getNextDate(date) : date,
  );
  const outerRange = {
    start: rules.getPreviousDate(range.start),
    end: rules.getNextDate(range.end),
  };
  const dates = new Set([...listChangeDates(source, rules, outerRange), ...filedByDate.keys()]);

  let previous = findCoverage(source, rules, outerRange.start);
  const record: ImssRecord = new Map();
  if (previous) record.set(previous.registrationId, serializeMoney(previous.terms.sbc));

  const movements: Movement[] = [];
  for (const date of [...dates].sort()) {
    if (date < range.start || date > outerRange.end) continue;

    const earlierIds = [...record.keys()];
    for (const movement of filedByDate.get(date) ?? []) applyMovement(record, movement);
    const current = findCoverage(source, rules, date);
    const change = { source, rules, date, previous, current };
    for (const movement of listDifferences(change, record, earlierIds)) {
      applyMovement(record, movement);
      movements.push(movement);
    }
    previous = current;
  }
  return movements.filter(({ date }) => range.start <= date && date <= range.end);
}
