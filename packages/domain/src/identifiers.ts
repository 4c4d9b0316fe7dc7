import { z } from 'zod';
import { describeIssue } from './validation';

export type IdentifierKind = 'rfc' | 'curp' | 'nss' | 'clabe';

const CHARACTER_VALUES = '0123456789ABCDEFGHIJKLMN&OPQRSTUVWXYZ Ñ';
const CURP_STATES =
  'AS|BC|BS|CC|CH|CL|CM|CS|DF|DG|GR|GT|HG|JC|MC|MN|MS|NL|NT|OC|PL|QR|QT|SL|SP|SR|TC|TL|TS|VZ|YN|ZS|NE';

/** SAT's generic identifiers for the public and for foreigners, which fail the check digit. */
const GENERIC_IDENTIFIERS = ['XAXX010101000', 'XEXX010101MNEXXXA8'];

/** The capture groups are the year, month and day of an embedded date. */
const structurePatterns: Record<IdentifierKind, RegExp> = {
  rfc: /^[A-ZÑ&]{3,4}(\d\d)(\d\d)(\d\d)[A-Z\d]{2}[\dA]$/,
  curp: new RegExp(
    `^[A-Z][AEIOUX][A-Z]{2}(\\d\\d)(\\d\\d)(\\d\\d)[HMX](?:${CURP_STATES})[B-DF-HJ-NP-TV-Z]{3}[A-Z\\d]\\d$`,
  ),
  nss: /^\d{11}$/,
  clabe: /^(?!000)\d{18}$/,
};

/** Upper case, without the spaces and hyphens that people type for legibility. */
export function normalizeIdentifier(text: string): string {
  return text.normalize('NFC').replace(/[\s-]/g, '').toUpperCase();
}

function createIdentifierSchema(pattern: RegExp, code: string, detail: string): z.ZodString {
  return z
    .string()
    .overwrite(normalizeIdentifier)
    .refine((identifier) => pattern.test(identifier), describeIssue(code, detail));
}

// These schemas check length and characters only: identifiers in real use can fail `isLikelyTypo`.
export const rfcSchema = createIdentifierSchema(
  /^[A-ZÑ&\d]{12,13}$/,
  'INVALID_RFC',
  'must have 12 or 13 letters and digits',
);
export const curpSchema = createIdentifierSchema(
  /^[A-Z\d]{18}$/,
  'INVALID_CURP',
  'must have 18 letters and digits',
);
export const nssSchema = createIdentifierSchema(/^\d{11}$/, 'INVALID_NSS', 'must have 11 digits');
export const clabeSchema = createIdentifierSchema(
  /^\d{18}$/,
  'INVALID_CLABE',
  'must have 18 digits',
);

export const identifierSchemas = {
  rfc: rfcSchema,
  curp: curpSchema,
  nss: nssSchema,
  clabe: clabeSchema,
};

function sumCharacterTerms(
  text: string,
  getTerm: (value: number, index: number) => number,
): number {
  return [...text].reduce(
    (sum, character, index) => sum + getTerm(CHARACTER_VALUES.indexOf(character), index),
    0,
  );
}

function getModulo10Complement(sum: number): string {
  return String((10 - (sum % 10)) % 10);
}

function getLuhnTerm(digit: number, index: number): number {
  const product = index % 2 === 0 ? digit : digit * 2;
  return product > 9 ? product - 9 : product;
}

/** `payload` is the identifier without its last character. */
export function calculateCheckDigit(kind: IdentifierKind, payload: string): string {
  switch (kind) {
    case 'rfc': {
      const sum = sumCharacterTerms(payload.padStart(12), (value, index) => value * (13 - index));
      return CHARACTER_VALUES.charAt((11 - (sum % 11)) % 11);
    }
    case 'curp':
      return getModulo10Complement(
        sumCharacterTerms(payload, (value, index) => value * (18 - index)),
      );
    case 'nss':
      return getModulo10Complement(sumCharacterTerms(payload, getLuhnTerm));
    case 'clabe':
      return getModulo10Complement(
        sumCharacterTerms(payload, (digit, index) => digit * Number('371'.charAt(index % 3))),
      );
  }
}

function hasValidStructure(kind: IdentifierKind, identifier: string): boolean {
  const match = structurePatterns[kind].exec(identifier);
  if (!match) return false;
  const [, year, month, day] = match;
  return year === undefined || z.regexes.date.test(`20${year}-${month}-${day}`);
}

/** Whether a normalized identifier has a wrong structure or check digit. */
export function isLikelyTypo(kind: IdentifierKind, identifier: string): boolean {
  if (GENERIC_IDENTIFIERS.includes(identifier)) return false;
  return (
    !hasValidStructure(kind, identifier) ||
    calculateCheckDigit(kind, identifier.slice(0, -1)) !== identifier.slice(-1)
  );
}

/** The 17th character of a CURP is a digit for a birth before 2000, and a letter afterwards. */
export function findCurpBirthDate(curp: string): string | undefined {
  const [, year, month, day] = structurePatterns.curp.exec(curp) ?? [];
  const century = /\d/.test(curp.charAt(16)) ? '19' : '20';
  const birthDate = `${century}${year}-${month}-${day}`;
  return z.regexes.date.test(birthDate) ? birthDate : undefined;
}
