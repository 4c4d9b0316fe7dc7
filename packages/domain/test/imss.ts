import { createCoverageRules } from '../src/payroll/imss/coverageRules';
import { legalEntries } from '../src/payroll/parameters/legalEntries';

export const MAIN_ID = 'main';

export function createImssRules(range) {
  const wageZones = { zonesByPlantId: new Map(), plantIdsByProjectId: new Map() };
  return createCoverageRules({ mainRegistrationId: MAIN_ID, wageZones }, legalEntries, range);
}

/** Hired on 11 January 2027 at 400.00, which is an SBC of 419.72. */
export function createImssSource(fields = {}) {
  return {
    employeeNumber: 'a-17',
    paternalSurname: 'Muñoz',
    maternalSurname: 'de la Peña',
    givenNames: 'José Ángel',
    nss: '12345678903',
    curp: 'HEGG560427MVZRRL04',
    rfc: 'GODE561231GR8',
    workDaysPerWeek: 6,
    familyClinic: 35,
    postalCode: '06600',
    position: 'Albañil de obra',
    workerType: null,
    workSchedule: 'full',
    fixedTermRanges: [],
    employments: [{ hireDate: '2027-01-11', terminationDate: null, terminationCause: null }],
    wages: [{ validFrom: '2027-01-11', dailyWage: '400.00' }],
    entries: [],
    variableWages: [],
    registrations: [],
    projects: [],
    opening: null,
    filedMovements: [],
    infonavitCredit: null,
    notices: [],
    absenceDates: [],
    sickLeaves: [],
    ...fields,
  };
}

/** The text of `record` at each key of `layout`, which is `first-last` or one position, from 1. */
export function readPositions(record, layout) {
  const entries = Object.keys(layout).map((key) => {
    const [first, last = first] = key.split('-').map(Number);
    return [key, record.slice(first - 1, last)];
  });
  return Object.fromEntries(entries);
}
