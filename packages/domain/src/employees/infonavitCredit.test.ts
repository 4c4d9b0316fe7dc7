import { expect, it } from 'vitest';
import { validateInput } from '../validation';
import { infonavitCreditSchema } from './infonavitCredit';

function validateCredit(creditNumber, type, value) {
  return validateInput(infonavitCreditSchema, {
    infonavitCredit: creditNumber,
    infonavitCreditType: type,
    infonavitCreditValue: value,
    infonavitStartDate: null,
  });
}

it.each([
  [null, null, null],
  ['percentage', '20', '20.0000'],
  ['fixedFee', '1250.5', '1250.5000'],
  ['umiFactor', '18.4321', '18.4321'],
])('accepts a credit with type %s and value %s', (type, value, expectedValue) => {
  expect(validateCredit('1912345678', type, value).value.infonavitCreditValue).toBe(expectedValue);
});

it.each([
  [null, '20', 'infonavitCreditType', 'REQUIRED'],
  ['fixedFee', null, 'infonavitCreditValue', 'REQUIRED'],
  ['percentage', '100.01', 'infonavitCreditValue', 'TOO_BIG'],
  ['fixedFee', '1250.505', 'infonavitCreditValue', 'INVALID_AMOUNT'],
  ['umiFactor', '0', 'infonavitCreditValue', 'INVALID_CREDIT_VALUE'],
  ['umiFactor', 'abc', 'infonavitCreditValue', 'INVALID_CREDIT_VALUE'],
])('rejects a credit with type %s and value %s', (type, value, field, code) => {
  expect(validateCredit('1912345678', type, value).errors).toMatchObject({ [field]: { code } });
});

it('requires the number of a credit that has a type and value', () => {
  expect(validateCredit(null, 'percentage', '20').errors).toMatchObject({
    infonavitCredit: { code: 'REQUIRED' },
  });
});
