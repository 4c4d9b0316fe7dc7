import { calculateCheckDigit } from '../src/identifiers';

/** A CLABE of plaza 580 with a valid check digit. */
export function createClabe(bankCode, accountNumber = '01234567890') {
  const payload = `${bankCode}580${accountNumber}`;
  return payload + calculateCheckDigit('clabe', payload);
}

/** Positions are 1-based and inclusive, as in the banks' layouts. */
export function readField(record, first, last) {
  return record.slice(first - 1, last);
}
