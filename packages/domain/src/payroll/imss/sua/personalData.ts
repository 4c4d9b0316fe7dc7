// afil.txt, which completes the employees of aseg.txt.
import { states, type StateCode } from '../../../compliance/calendar/states';
import {
  convertToAscii,
  formatBlankField,
  formatDigitField,
  formatNameField,
} from '../../../files/fixedWidth';
import { findCurpBirthDate } from '../../../identifiers';
import { formatImssDate, getSalaryTypeCode, type InsuredEmployee } from '../insuredEmployee';
import { ENYE_REPLACEMENT } from './records';

/** By the two letters of a CURP, in the order of INEGI's numbers, which start at 1. */
const birthStates: Record<string, StateCode> = {
  AS: 'AGU',
  BC: 'BCN',
  BS: 'BCS',
  CC: 'CAM',
  CL: 'COA',
  CM: 'COL',
  CS: 'CHP',
  CH: 'CHH',
  DF: 'CMX',
  DG: 'DUR',
  GT: 'GUA',
  GR: 'GRO',
  HG: 'HID',
  JC: 'JAL',
  MC: 'MEX',
  MN: 'MIC',
  MS: 'MOR',
  NT: 'NAY',
  NL: 'NLE',
  OC: 'OAX',
  PL: 'PUE',
  QT: 'QUE',
  QR: 'ROO',
  SP: 'SLP',
  SL: 'SIN',
  SR: 'SON',
  TC: 'TAB',
  TS: 'TAM',
  TL: 'TLA',
  VZ: 'VER',
  YN: 'YUC',
  ZS: 'ZAC',
};

const BORN_ABROAD = { name: 'Extranjero', number: 33 };

/** A CURP has H for a man and M for a woman. SUA has no code for its X. */
const sexCodes: Record<string, string> = { H: 'M', M: 'F' };

function getBirthplace(curp: string): { name: string; number: number } {
  const letters = curp.slice(11, 13);
  const state = birthStates[letters];
  if (!state) return BORN_ABROAD;
  return { name: states[state].name, number: Object.keys(birthStates).indexOf(letters) + 1 };
}

/** Positions 23 to 80, for an employee without a `findCurpProblem`. The hours are not recorded. */
export function listPersonalFields(employee: InsuredEmployee, hasVariableWage: boolean): string[] {
  const curp = employee.curp ?? '';
  const birthDate = findCurpBirthDate(curp);
  const birthplace = getBirthplace(curp);
  return [
    formatDigitField(employee.postalCode ?? 0, 5),
    birthDate ? formatImssDate(birthDate) : formatDigitField(0, 8),
    formatNameField(convertToAscii(birthplace.name), 25),
    formatDigitField(birthplace.number, 2),
    formatDigitField(employee.familyClinic ?? 0, 3),
    formatNameField(convertToAscii(employee.position, ENYE_REPLACEMENT), 12),
    sexCodes[curp.charAt(10)] ?? formatBlankField(1),
    getSalaryTypeCode(hasVariableWage),
    '0',
  ];
}
