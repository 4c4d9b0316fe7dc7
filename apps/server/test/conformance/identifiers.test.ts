import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  calculateCheckDigit,
  identifierSchemas,
  isLikelyTypo,
} from '@workforce/domain/identifiers';
import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/companies';
import { createEmployee } from '../factories/employees';

const filePath = path.join(process.env.CONFORMANCE_DIRECTORY, 'file-layouts/identifiers.json');
const { vectors } = JSON.parse(readFileSync(filePath, 'utf8'));

describe.each(vectors)('$kind $value', ({ kind, value, expected, ...vector }) => {
  // A form rejects only a wrong length or character, and shows any other fault as a likely typo.
  it(`is ${expected === 'valid' ? 'neither rejected nor' : 'rejected or'} marked as a typo`, () => {
    const identifier = identifierSchemas[kind].safeParse(value).data;

    expect(identifier !== undefined && !isLikelyTypo(kind, identifier)).toBe(expected === 'valid');
  });

  if (!vector.format_valid) return;

  it(`has the check digit ${vector.computed_check_digit}`, () => {
    expect(calculateCheckDigit(kind, value.slice(0, -1))).toBe(vector.computed_check_digit);
  });

  it('is saved when typed in lower case, with a space and a hyphen', async () => {
    const typedValue = `${value.slice(0, 4)} ${value.slice(4, 8)}-${value.slice(8)}`.toLowerCase();

    const employee = await createEmployee(await createTestCompany(), { [kind]: typedValue });

    expect(employee[kind]).toBe(value);
  });
});
