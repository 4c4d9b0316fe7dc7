import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createClabe, readField } from '../../../test/dispersal';
import { Decimal } from '../../money';
import { findOmissionReason, formatDispersal } from './dispersal';

const header = {
  companyName: 'Aceros del Norte',
  debitClabe: createClabe('072'),
  customerNumber: '12345',
  creationDate: '2027-01-13',
  paymentDate: '2027-01-15',
  sequenceNumber: 1,
};

const payee = {
  givenNames: 'Ana',
  paternalSurname: 'Gil',
  maternalSurname: null,
  employeeNumber: '17',
  clabe: createClabe('014'),
  amount: '100.00',
  isPaidOtherwise: false,
};

it.each([
  ['bbva', { amount: '0.00' }, 'zeroNet'],
  ['bbva', { isPaidOtherwise: true }, 'paidOtherwise'],
  ['bbva', { clabe: null }, 'missingClabe'],
  ['bbva', { clabe: '032180000118359718' }, 'invalidClabe'],
  ['bbva', { employeeNumber: 'PLANTA-NORTE-17' }, null],
  ['santander', { clabe: createClabe('012') }, 'unreachableBank'],
  ['santander', { employeeNumber: 'A-12345' }, null],
  ['santander', { employeeNumber: 'A-123456' }, 'invalidEmployeeNumber'],
  ['banorte', { employeeNumber: 'A17' }, 'invalidEmployeeNumber'],
  ['banorte', { employeeNumber: '12345678901' }, 'invalidEmployeeNumber'],
  ['bbva', { givenNames: '明', paternalSurname: '李' }, 'invalidName'],
  ['banorte', { givenNames: '明', paternalSurname: '李' }, null],
  [null, {}, 'unreachableBank'],
])('gives a payee of %s with %j the omission reason %s', (layoutName, fields, expectedReason) => {
  expect(findOmissionReason(layoutName, { ...payee, ...fields })).toBe(expectedReason);
});

it.each([
  [{ debitClabe: '032180000118359718' }, 'PAYING_CLABE_INVALID'],
  [{ customerNumber: '' }, 'CUSTOMER_NUMBER_MISSING'],
  [{ customerNumber: '123456' }, 'CUSTOMER_NUMBER_MISSING'],
  [{ sequenceNumber: 100 }, 'TOO_MANY_BANK_FILES'],
])('rejects a Banorte header with %j', (fields, code) => {
  expect(() => formatDispersal('banorte', { ...header, ...fields }, [payee])).toThrow(
    expect.objectContaining({ problem: expect.objectContaining({ code }) }),
  );
});

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
  fc.constantFrom('Ñuño\r\nÁvila', 'ß'.repeat(60), 'Gil,Paz/Ruiz', "D'Ángelo"),
);

const payeeArbitrary = fc.record({
  givenNames: textArbitrary,
  paternalSurname: fc.option(textArbitrary),
  maternalSurname: fc.option(textArbitrary),
  employeeNumber: fc.oneof(fc.nat(9_999_999).map(String), textArbitrary),
  clabe: fc
    .tuple(fc.constantFrom('002', '012', '014', '072', '646'), fc.stringMatching(/^\d{11}$/))
    .map(([bankCode, accountNumber]) => createClabe(bankCode, accountNumber)),
  cents: fc.integer({ min: 1, max: 99_999_999_999 }),
});

// A field is `[record index, first position, last position]`.
it.each([
  { name: 'bbva', widths: [[], 108, []], amount: [48, 62], totals: [], counts: [] },
  {
    name: 'banorte',
    widths: [[165], 165, []],
    amount: [100, 114],
    totals: [[0, 25, 39]],
    counts: [[0, 19, 24]],
  },
  {
    name: 'santander',
    widths: [[39], 129, [29]],
    amount: [110, 127],
    totals: [[-1, 12, 29]],
    counts: [[-1, 7, 11]],
  },
  {
    name: 'banamex',
    widths: [[84, 51], 419, [52]],
    amount: [11, 28],
    totals: [
      [1, 6, 23],
      [-1, 11, 28],
      [-1, 35, 52],
    ],
    counts: [
      [1, 46, 51],
      [-1, 5, 10],
    ],
  },
])('keeps the widths, total and count of a $name file for any payees', (layout) => {
  const [headerWidths, detailWidth, trailerWidths] = layout.widths;
  const property = fc.property(fc.array(payeeArbitrary), textArbitrary, (payees, companyName) => {
    const transfers = payees
      .map((fields) => ({ ...payee, ...fields, amount: Decimal.div(fields.cents, 100).toFixed(2) }))
      .filter((transfer) => findOmissionReason(layout.name, transfer) === null);
    const records = [
      ...formatDispersal(layout.name, { ...header, companyName }, transfers).records,
    ];
    const readNumber = ([index, ...positions]) =>
      Number(readField(records.at(index), ...positions));
    const totalCents = transfers.reduce((sum, { cents }) => sum + cents, 0);

    expect(records.map((record) => /^([ -~]*)\r\n$/.exec(record)[1].length)).toEqual([
      ...headerWidths,
      ...transfers.map(() => detailWidth),
      ...trailerWidths,
    ]);
    expect(
      transfers.map((_, index) => readNumber([headerWidths.length + index, ...layout.amount])),
    ).toEqual(transfers.map(({ cents }) => cents));
    expect(layout.totals.map(readNumber)).toEqual(layout.totals.map(() => totalCents));
    expect(layout.counts.map(readNumber)).toEqual(layout.counts.map(() => transfers.length));
  });
  fc.assert(property);
});
