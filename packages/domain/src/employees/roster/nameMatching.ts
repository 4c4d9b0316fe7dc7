import { createNamesakeFinder } from './employeeIndex';
import type { MatchStep, RosterEmployee, RosterRow, RowMatch } from './types';

function listUnmatchedEmployees(
  matches: RowMatch[],
  employees: RosterEmployee[],
): RosterEmployee[] {
  const matchedEmployees = new Set(matches.map((match) => match.employee));
  return employees.filter((employee) => !matchedEmployees.has(employee));
}

function rejectNamesake(row: RosterRow, { name, employeeNumber }: RosterEmployee): RowMatch {
  const error = {
    code: 'POSSIBLE_DUPLICATE',
    detail: `may be employee ${employeeNumber} (${name}); enter that employeeNumber, or identifiers that tell them apart`,
    parameters: { name, employeeNumber },
  };
  return { row, error: { ...error, rowNumber: row.rowNumber } };
}

/** With a hire date or an invalid cell, the row is a new employee and gets the errors of one. */
function rejectNamelessRow(row: RosterRow): RowMatch {
  if (row.values.hireDate || row.errors.length > 0) return { row };
  const detail = 'matches no employee, and has no name and hireDate to create one';
  return { row, error: { code: 'UNKNOWN_EMPLOYEE', detail, rowNumber: row.rowNumber } };
}

/** The step matches each remaining row to the only remaining employee with its name and hire date. */
export function createNameMatcher(matches: RowMatch[], employees: RosterEmployee[]): MatchStep {
  const findNamesakes = createNamesakeFinder(listUnmatchedEmployees(matches, employees));
  return (match) => {
    if (match.employee ?? match.error) return match;
    const { row } = match;
    if (!row.values.givenNames) return rejectNamelessRow(row);
    const [namesake, secondNamesake] = findNamesakes(row.values, row.values.hireDate);
    if (!namesake) return match;

    const { employeeNumber, rfc } = row.values;
    const hasOtherIdentifier = employeeNumber ?? (rfc && namesake.rfc && rfc !== namesake.rfc);
    return secondNamesake || hasOtherIdentifier
      ? rejectNamesake(row, namesake)
      : { row, employee: namesake };
  };
}

/** Without a number, a row with a known name and another hire date may be a correction or a hire. */
export function createNamesakeCheck(matches: RowMatch[], employees: RosterEmployee[]): MatchStep {
  const findNamesakes = createNamesakeFinder(listUnmatchedEmployees(matches, employees));
  return (match) => {
    if (match.employee ?? match.error ?? match.row.values.employeeNumber) return match;
    const [namesake] = findNamesakes(match.row.values);
    return namesake ? rejectNamesake(match.row, namesake) : match;
  };
}
