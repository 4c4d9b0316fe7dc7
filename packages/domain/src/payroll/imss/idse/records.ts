import type { TerminationCause } from '../../../employees/employment';
import {
  fitsTextField,
  formatAmountField,
  formatBlankField,
  formatDigitField,
  formatNameField,
  formatRecord,
  formatTextField,
} from '../../../files/fixedWidth';
import {
  findCurpProblem,
  findNameProblem,
  findNssProblem,
  findWageProblem,
  formatImssDate,
  getSalaryTypeCode,
  getScheduleCode,
  getWorkerTypeCode,
  listAsciiNames,
  type InsuredEmployee,
} from '../insuredEmployee';
import type { Movement } from '../movements';
import type { LeftOutReason, MovementType } from '../schemas';

const RECORD_LENGTH = 168;
const NAME_WIDTH = 27;
const EMPLOYEE_NUMBER_WIDTH = 10;
const FORMAT_IDENTIFIER = '9';

export type FileMovementType = Exclude<MovementType, 'cancellation'>;

export const movementCodes: Record<FileMovementType, string> = {
  hire: '08',
  salaryChange: '07',
  termination: '02',
};

const causeCodes: Record<TerminationCause, string> = {
  contractEnd: '1',
  resignation: '2',
  abandonment: '3',
  death: '4',
  closure: '5',
  other: '6',
  absenteeism: '7',
  dismissal: '8',
  retirement: '9',
  pension: 'A',
};

export interface IdseFile {
  type: FileMovementType;
  registrationNumber: string;
  guideNumber: string;
}

/** Why the employee cannot be in a file of `type`. A termination has no CURP and no SBC. */
export function findIdseProblem(
  employee: InsuredEmployee,
  type: FileMovementType,
): LeftOutReason | null {
  const problem = findNssProblem(employee) ?? findNameProblem(employee);
  if (problem) return problem;
  if (!fitsTextField(employee.employeeNumber, EMPLOYEE_NUMBER_WIDTH)) {
    return 'invalidEmployeeNumber';
  }
  return type === 'termination' ? null : (findCurpProblem(employee) ?? findWageProblem(employee));
}

/** Positions 104 to 118. */
function formatSalaryFields(employee: InsuredEmployee, movement: Movement): string {
  if (movement.sbc === null) return formatDigitField(0, 15);
  return [
    formatAmountField(movement.sbc, 6),
    formatBlankField(6),
    getWorkerTypeCode(employee, movement.date),
    getSalaryTypeCode(movement.hasVariableWage),
    getScheduleCode(employee),
  ].join('');
}

/** For an employee without a `findIdseProblem`. */
export function formatIdseRecord(
  { type, registrationNumber, guideNumber }: IdseFile,
  employee: InsuredEmployee,
  movement: Movement,
): string {
  const { date, terminationCause } = movement;
  const fields = [
    formatTextField(registrationNumber, 11),
    formatDigitField(employee.nss ?? '', 11),
    ...listAsciiNames(employee, '#').map((name) => formatNameField(name, NAME_WIDTH)),
    formatSalaryFields(employee, movement),
    formatImssDate(date),
    type === 'hire' ? formatDigitField(employee.familyClinic ?? 0, 3) : formatBlankField(3),
    formatBlankField(2),
    movementCodes[type],
    formatDigitField(guideNumber, 5),
    formatTextField(employee.employeeNumber.toUpperCase(), EMPLOYEE_NUMBER_WIDTH),
    terminationCause ? causeCodes[terminationCause] : formatBlankField(1),
    formatTextField(type === 'termination' ? '' : (employee.curp ?? ''), 18),
    FORMAT_IDENTIFIER,
  ];
  return formatRecord(fields, RECORD_LENGTH);
}

export function formatControlRecord(guideNumber: string, movementCount: number): string {
  const fields = [
    '*'.repeat(13),
    formatBlankField(43),
    formatDigitField(movementCount, 6),
    formatBlankField(71),
    formatDigitField(guideNumber, 5),
    formatBlankField(29),
    FORMAT_IDENTIFIER,
  ];
  return formatRecord(fields, RECORD_LENGTH);
}
