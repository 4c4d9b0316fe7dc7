import { expect, it } from 'vitest';
import { calculateTestLine, createPayEntry, findItem } from '../../../test/payroll';

function calculateWithEntry(concept, entryFields, fields = {}) {
  return calculateTestLine({ payEntries: [createPayEntry(concept, entryFields)], ...fields });
}

it('taxes a bonus with the wage', () => {
  // 207.75 + (6200 − 3537.16) × 10.88% − 313.57
  expect(calculateWithEntry('bonus', { amount: '200.00' })).toMatchObject({
    gross: '6200.00',
    isr: '183.90',
  });
});

it('pays a reimbursement without tax', () => {
  expect(calculateWithEntry('reimbursement', { amount: '200.00' })).toMatchObject({
    isr: '162.14',
    net: '5884.26',
  });
});

it('leaves the net as it is with exempt grocery vouchers', () => {
  expect(calculateWithEntry('groceryVouchers', { amount: '500.00' })).toMatchObject({
    gross: '6500.00',
    net: '5684.26',
  });
});

it("taxes the benefits beyond the year's welfare limit", () => {
  const fields = { dailyWage: '1000.00', yearToDate: { exemptWelfare: '42500.00' } };

  const line = calculateWithEntry('welfare', { amount: '500.00' }, fields);

  expect(findItem(line, 'welfare').exempt).toBe('294.64'); // 12 × 3566.22 − 42500
});

it('deposits the savings fund of both parties', () => {
  const line = calculateWithEntry('savingsFund', { percent: '5' });

  expect(line).toMatchObject({ gross: '6300.00', otherDeductions: '600.00', net: '5384.26' });
});

it('taxes the savings fund beyond 13% of the wage', () => {
  const line = calculateWithEntry('savingsFund', { percent: '15' });

  expect(findItem(line, 'savingsFund')).toMatchObject({ amount: '900.00', exempt: '780.00' });
});

it('pays a daily allowance for the paid days since its start', () => {
  const line = calculateWithEntry('dailyAllowance', { amount: '20.00', startDate: '2027-01-11' });

  expect(line.otherEarnings).toBe('100.00');
});

it.each([
  ['bonus', '1000.00'],
  ['commission', '1000.00'],
  ['attendanceBonus', '370.42'], // beyond 10% × 419.72 × 15
  ['groceryVouchers', '296.14'], // beyond 40% × 117.31 × 15
  ['welfare', '0.00'],
  ['reimbursement', '0.00'],
])('counts of a %s of 1000.00 towards the SBC %s', (concept, variablePay) => {
  expect(calculateWithEntry(concept, { amount: '1000.00' }).variablePay).toBe(variablePay);
});
