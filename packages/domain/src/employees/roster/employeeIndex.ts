import type { LocalDate } from '../../calendar';
import { getNameKeys } from './rowNames';
import type { RosterEmployee, RosterValues } from './types';

/** The fields that are unique within a company. */
export const keyFields = ['employeeNumber', 'curp', 'nss'] as const;
export type KeyField = (typeof keyFields)[number];

/** Maps each key to the items that have it. */
export function createIndex<Item>(
  items: Item[],
  getKeys: (item: Item) => string[],
): (key: string) => Item[] {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const keyItems = itemsByKey.get(key);
      if (!keyItems) itemsByKey.set(key, [item]);
      else if (keyItems.at(-1) !== item) keyItems.push(item);
    }
  }
  return (key) => itemsByKey.get(key) ?? [];
}

/**
 * The finder serves a row whose keys match nobody. It returns the employees with the row's name,
 * and `hireDate` if given, except those whom a different CURP or NSS proves to be another person.
 */
export function createNamesakeFinder<Employee extends RosterEmployee>(
  employees: Employee[],
): (values: RosterValues, hireDate?: LocalDate) => Employee[] {
  // One index for each combination of identifiers keeps thousands of equal names linear.
  const indexes = new Map<string, (key: string) => Employee[]>();

  return (values, hireDate = '') => {
    const fields = (['curp', 'nss'] as const).filter((field) => values[field]);
    const findEmployees =
      indexes.get(fields.join()) ??
      createIndex(
        employees.filter((employee) => fields.every((field) => employee[field] === null)),
        (employee) => getNameKeys(employee).flatMap((key) => [key, key + employee.hireDate]),
      );
    indexes.set(fields.join(), findEmployees);
    return findEmployees(getNameKeys(values)[0] + hireDate);
  };
}
