import { formatDigitField, formatRecord, formatTextField } from '../../../files/fixedWidth';
import { findNssProblem } from '../insuredEmployee';
import type { LeftOutReason, SuaFileName } from '../schemas';
import { listAffiliationEntries } from './affiliations';
import { listNoticeEntries } from './credits';
import { listAbsenceEntries, listSickLeaveEntries } from './incidents';
import type { SuaEntry, SuaScope, SuaSource } from './source';

const recordLengths = { afil: 80, movt: 49, cred: 52, incap: 57 };
const EXTENDED_RECORD_LENGTH = 168;

export interface SuaRecords {
  /** Oldest first. */
  records: { fileName: SuaFileName; text: string }[];
  leftOutReasons: LeftOutReason[];
}

function formatEntry(scope: SuaScope, source: SuaSource, entry: SuaEntry): string {
  const { registrationNumber, suaRecordLength } = scope;
  const fields = [
    formatTextField(registrationNumber, 11),
    formatDigitField(source.nss ?? '', 11),
    ...entry.listFields(),
  ];
  if (entry.fileName !== 'aseg') return formatRecord(fields, recordLengths[entry.fileName]);

  // No pension, and the municipality's key, with which a registration's number starts.
  const extension =
    suaRecordLength === EXTENDED_RECORD_LENGTH ? ['0', registrationNumber.slice(0, 3)] : [];
  return formatRecord([...fields, ...extension], suaRecordLength);
}

/** One employee's records for a month. SUA takes none for an employee whom aseg.txt leaves out. */
export function listSuaRecords(scope: SuaScope, source: SuaSource): SuaRecords {
  const entries = [
    ...listAffiliationEntries(scope, source),
    ...listAbsenceEntries(scope, source),
    ...listSickLeaveEntries(scope, source),
    ...listNoticeEntries(scope, source),
  ].sort((left, right) => left.date.localeCompare(right.date));
  if (entries.length === 0) return { records: [], leftOutReasons: [] };

  const employeeProblem =
    findNssProblem(source) ?? entries.find(({ fileName }) => fileName === 'aseg')?.problem;
  if (employeeProblem) return { records: [], leftOutReasons: [employeeProblem] };

  return {
    records: entries
      .filter(({ problem }) => problem === null)
      .map((entry) => ({ fileName: entry.fileName, text: formatEntry(scope, source, entry) })),
    leftOutReasons: [...new Set(entries.flatMap(({ problem }) => problem ?? []))],
  };
}
