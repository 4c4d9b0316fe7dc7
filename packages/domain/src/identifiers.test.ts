import { expect, it } from 'vitest';
import { calculateCheckDigit, isLikelyTypo, rfcSchema } from './identifiers';

it('normalizes case, spaces and hyphens', () => {
  expect(rfcSchema.parse(' h&e-951128 469')).toBe('H&E951128469');
});

it.each(['GOH831115', 'MED0000000XAAA', 'AB*010101AAA'])('rejects the RFC %s', (rfc) => {
  expect(rfcSchema.safeParse(rfc).success).toBe(false);
});

it('accepts an RFC whose check digit does not match', () => {
  expect(rfcSchema.parse('LME060822IH5')).toBe('LME060822IH5');
});

it.each([
  // 1 + 4 + 3 + 8 + 5 + 3 + 7 + 7 + 9 + 0 = 47
  ['nss', '1234567890', '3'],
  // 2 × 1 = 2
  ['clabe', '00200000000000000', '8'],
  // SAT's generic identifiers for a foreign resident.
  ['rfc', 'XEXX01010100', '0'],
  ['curp', 'XEXX010101HNEXXXA', '4'],
])('calculates the %s check digit of %s as %s', (kind, payload, expected) => {
  expect(calculateCheckDigit(kind, payload)).toBe(expected);
});

it('reports a wrong check digit as a likely typo', () => {
  expect(isLikelyTypo('rfc', 'LME060822IH5')).toBe(true);
});

it('reports an impossible date as a likely typo', () => {
  expect(isLikelyTypo('rfc', `ABC930230A7${calculateCheckDigit('rfc', 'ABC930230A7')}`)).toBe(true);
});

it.each(['H&E951128469', 'XAXX010101000'])('does not report the RFC %s', (rfc) => {
  expect(isLikelyTypo('rfc', rfc)).toBe(false);
});
