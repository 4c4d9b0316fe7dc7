import { groupItems } from '../../groupItems';
import { getComparisonKey } from '../../spreadsheets/cells';
import type { ClockUser } from './schemas';

/** A clock shortens names, so two words agree if they start alike. */
const NAME_PREFIX_LENGTH = 3;

export interface ClockEmployee {
  id: string;
  name: string;
  employeeNumber: string;
}

export interface SavedLink {
  clockUserId: string;
  employeeId: string;
}

export interface UserMatch<Employee> {
  status: ClockUser['status'] | 'matched';
  employee: Employee | null;
  /** The saved link's own spelling of the id. */
  linkedUserId?: string;
}

/** Clocks pad an id with zeros, and Excel drops them. */
function getIdKey(id: string): string {
  return id.toLowerCase().replace(/^0+(?=.)/, '');
}

function listNamePrefixes(name: string): string[] {
  return name
    .split(/\P{L}+/u)
    .filter((word) => word.length >= NAME_PREFIX_LENGTH)
    .map((word) => getComparisonKey(word).slice(0, NAME_PREFIX_LENGTH));
}

function isOtherName(clockName: string, employeeName: string): boolean {
  const clockPrefixes = listNamePrefixes(clockName);
  const hasCommonWord = listNamePrefixes(employeeName).some((prefix) =>
    clockPrefixes.includes(prefix),
  );
  return clockPrefixes.length > 0 && !hasCommonWord;
}

/** Finds the employee of each of a file's `clockUserIds`: by a saved link, or else by number. */
export function createUserMatcher<Employee extends ClockEmployee>(
  clockUserIds: string[],
  employees: Employee[],
  links: SavedLink[],
): (clockUserId: string, name: string | null) => UserMatch<Employee> {
  const employeesById = new Map(employees.map((employee) => [employee.id, employee]));
  const employeesByKey = groupItems(employees, ({ employeeNumber }) => getIdKey(employeeNumber));
  const linksByKey = groupItems(links, ({ clockUserId }) => getIdKey(clockUserId));
  const clockUserIdsByKey = groupItems(clockUserIds, getIdKey);

  return (clockUserId, name) => {
    const key = getIdKey(clockUserId);
    const keyLinks = linksByKey.get(key) ?? [];
    const keyEmployees = employeesByKey.get(key) ?? [];
    const isAmbiguous = [keyLinks, keyEmployees, clockUserIdsByKey.get(key) ?? []].some(
      (candidates) => candidates.length > 1,
    );

    const link = keyLinks.find((item) => !isAmbiguous || item.clockUserId === clockUserId);
    const linkedEmployee = link && employeesById.get(link.employeeId);
    if (linkedEmployee)
      return { status: 'linked', employee: linkedEmployee, linkedUserId: link.clockUserId };

    const [employee] = keyEmployees;
    if (!employee) return { status: 'unknown', employee: null };
    if (isAmbiguous) return { status: 'ambiguous', employee: null };
    return { status: name && isOtherName(name, employee.name) ? 'otherName' : 'matched', employee };
  };
}
