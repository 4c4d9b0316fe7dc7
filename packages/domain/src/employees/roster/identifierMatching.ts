import { agreesWithSavedText } from '../../spreadsheets/cells';
import { createIndex, keyFields } from './employeeIndex';
import { getNameKeys, nameFields } from './rowNames';
import type { RosterEmployee, RosterRow, RosterValues, RowMatch } from './types';

const identifierFields = [...keyFields, 'rfc'] as const;
type IdentifierField = (typeof identifierFields)[number];

/** SAT's generic RFCs, which identify nobody. */
const GENERIC_RFC_PATTERN = /^X[AE]XX010101000$/;

function hasSameName(values: RosterValues, employee: RosterEmployee): boolean {
  const hasSameParts = nameFields.every((field) =>
    agreesWithSavedText(values[field], employee[field]),
  );
  return hasSameParts || getNameKeys(employee).includes(getNameKeys(values)[0]);
}

/** Most of the name and identifiers that both have must agree, and the name or number among them. */
function isSamePerson(values: RosterValues, employee: RosterEmployee): boolean {
  const agreements = new Map<IdentifierField | 'name', boolean>();
  if (values.givenNames ?? values.paternalSurname)
    agreements.set('name', hasSameName(values, employee));
  for (const field of identifierFields) {
    if (values[field] && employee[field]) agreements.set(field, values[field] === employee[field]);
  }

  // A row copied for a new hire has another name and number, and the colleague's identifiers.
  if (agreements.get('name') === false && agreements.get('employeeNumber') === false) return false;
  return [...agreements.values()].filter(Boolean).length > agreements.size / 2;
}

/** The matcher finds a row's employee by number, CURP or NSS, or else by RFC. */
export function createIdentifierMatcher(employees: RosterEmployee[]): (row: RosterRow) => RowMatch {
  const findHolders = createIndex(employees, ({ employeeNumber, curp, nss, rfc }) => [
    `employeeNumber:${employeeNumber}`,
    `curp:${curp}`,
    `nss:${nss}`,
    `rfc:${rfc}`,
  ]);

  // An RFC is not unique, so a holder who is another person does not make the row an error.
  function findByRfc(values: RosterValues): RosterEmployee | undefined {
    if (!values.rfc || GENERIC_RFC_PATTERN.test(values.rfc)) return undefined;
    const [holder, secondHolder] = findHolders(`rfc:${values.rfc}`);
    return holder && !secondHolder && isSamePerson(values, holder) ? holder : undefined;
  }

  return (row) => {
    const { rowNumber, values } = row;
    const hits = keyFields.flatMap((field) =>
      values[field]
        ? findHolders(`${field}:${values[field]}`).map((holder) => ({ field, holder }))
        : [],
    );
    if (hits.length === 0) return { row, employee: findByRfc(values) };

    const employee = hits.find(({ holder }) => isSamePerson(values, holder))?.holder;
    const conflict = hits.find(({ holder }) => holder !== employee);
    if (!conflict) return { row, employee };

    const { name, employeeNumber } = conflict.holder;
    const error = {
      code: 'BELONGS_TO_OTHER_EMPLOYEE',
      detail: `belongs to employee ${employeeNumber} (${name}), whose other fields differ from this row`,
      parameters: { name, employeeNumber },
    };
    return { row, error: { ...error, rowNumber, field: conflict.field } };
  };
}
