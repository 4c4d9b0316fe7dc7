import { rosterColumns } from '../../employees/roster/columns';
import { createIndex, keyFields, type KeyField } from '../../employees/roster/employeeIndex';
import type { FieldErrors } from '../../errors';
import { normalizeIdentifier } from '../../identifiers';
import { normalizeCellText, type Cell } from '../../spreadsheets/cells';
import { parseIdentifierCell } from '../../spreadsheets/identifierCells';
import type { ColumnNames } from '../../spreadsheets/table';
import { splitWords } from '../../text';

/** Without the roster's vague names: here `No.` or `Clave` may count rows or name a concept. */
export const employeeColumns = {
  employeeNumber: { ...rosterColumns.employeeNumber, fallbacks: [] },
  name: { ...rosterColumns.name, fallbacks: rosterColumns.givenNames.fallbacks },
  curp: rosterColumns.curp,
  nss: { ...rosterColumns.nss, fallbacks: [] },
} satisfies Record<string, ColumnNames>;
export type EmployeeField = keyof typeof employeeColumns;

export interface IdentifiedEmployee {
  id: string;
  employeeNumber: string;
  name: string;
  curp: string | null;
  nss: string | null;
}

export type EmployeeMatch<Employee> =
  { employee: Employee; errors?: undefined } | { employee?: undefined; errors: FieldErrors };

/** Equal for the forms that a spreadsheet gives an identifier, such as `0042`, `42` and `42.0`. */
function getLooseKey(cell: Cell): string {
  const text = parseIdentifierCell(cell).value ?? String(cell);
  return normalizeIdentifier(text).replace(/^0+(?=\d+$)/, '');
}

/** Most words of the shorter name are in the other, in any order. */
function isSimilarName(first: string, second: string): boolean {
  const [firstWords, secondWords] = [new Set(splitWords(first)), new Set(splitWords(second))];
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return 3 * sharedCount >= 2 * Math.min(firstWords.size, secondWords.size);
}

function describeConflict(
  field: KeyField,
  { name, employeeNumber }: IdentifiedEmployee,
): FieldErrors {
  const detail = `belongs to employee ${employeeNumber} (${name}), whose other fields differ from this row`;
  const parameters = { name, employeeNumber };
  return { [field]: { code: 'BELONGS_TO_OTHER_EMPLOYEE', detail, parameters } };
}

/** The matcher finds a row's employee by number, CURP or NSS. The row's other cells must agree. */
export function createEmployeeMatcher<Employee extends IdentifiedEmployee>(
  employees: Employee[],
): (cells: Partial<Record<EmployeeField, Cell>>) => EmployeeMatch<Employee> {
  const findHolders = createIndex(employees, (employee) =>
    keyFields.flatMap((field) => {
      const text = employee[field];
      return text ? [`${field}=${normalizeCellText(text)}`, `${field}~${getLooseKey(text)}`] : [];
    }),
  );

  function findHolder(field: KeyField, cell: Cell = ''): Employee | undefined {
    const [exactHolder] = findHolders(`${field}=${cell}`);
    if (exactHolder) return exactHolder;
    const holders = findHolders(`${field}~${getLooseKey(cell)}`);
    return holders.length === 1 ? holders[0] : undefined;
  }

  return (cells) => {
    const [field, ...otherFields] = keyFields.filter((name) => cells[name] !== undefined);
    if (!field) return { errors: { employeeNumber: { code: 'REQUIRED', detail: 'is required' } } };

    const employee = findHolder(field, cells[field]);
    if (!employee) {
      return { errors: { [field]: { code: 'NO_SUCH_EMPLOYEE', detail: 'matches no employee' } } };
    }

    const hasOtherIdentifier = otherFields.some((name) => {
      const holder = findHolder(name, cells[name]);
      return holder ? holder !== employee : employee[name] !== null;
    });
    const hasOtherName =
      cells.name !== undefined && !isSimilarName(String(cells.name), employee.name);
    return hasOtherIdentifier || hasOtherName
      ? { errors: describeConflict(field, employee) }
      : { employee };
  };
}
