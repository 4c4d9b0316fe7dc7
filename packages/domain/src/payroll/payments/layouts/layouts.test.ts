import { describe, expect, it } from 'vitest';
import { createClabe, readField } from '../../../../test/dispersal';
import { formatDispersal } from '../dispersal';
import { layouts } from './layouts';

const HSBC_CLABE = createClabe('021');
const createSpaces = (count) => ' '.repeat(count);
const createZeros = (count) => '0'.repeat(count);

/** Pays 5,684.26 to an account of the same bank, and 100.05 to `secondClabe`. */
function formatFile(layoutName, secondClabe = HSBC_CLABE, nameFields = {}) {
  const { bankCode } = layouts[layoutName];
  const header = {
    companyName: 'Compañía Minera, S.A.',
    debitClabe: createClabe(bankCode, '65500012345'),
    customerNumber: '4321',
    creationDate: '2027-01-13',
    paymentDate: '2027-01-15',
    sequenceNumber: 2,
  };
  const name = { givenNames: 'José Ángel', paternalSurname: 'Muñoz', maternalSurname: 'Peña' };
  const file = formatDispersal(layoutName, header, [
    { ...name, employeeNumber: '17', clabe: createClabe(bankCode), amount: '5684.26' },
    { ...name, ...nameFields, employeeNumber: '18', clabe: secondClabe, amount: '100.05' },
  ]);
  return { name: file.name, records: [...file.records] };
}

/** `fields` is `[first, last, text]` for every field of the record, in order. */
function expectFields(record, fields) {
  expect(fields.map(([first, last]) => [first, last, readField(record, first, last)])).toEqual(
    fields,
  );
  expect(record).toBe(`${fields.map(([, , text]) => text).join('')}\r\n`);
}

describe('BBVA', () => {
  it('pays a BBVA account by its 10 digits', () => {
    expectFields(formatFile('bbva').records[0], [
      [1, 9, '000000001'],
      [10, 25, createSpaces(16)],
      [26, 27, '99'],
      [28, 47, `1234567890${createSpaces(10)}`],
      [48, 62, '000000000568426'],
      [63, 102, 'JOSE ANGEL MUNOZ PENA'.padEnd(40)],
      [103, 108, '001001'],
    ]);
  });

  it.each([
    ['another bank', HSBC_CLABE, '021580'],
    ['a BBVA account of 11 digits', createClabe('012', '91234567890'), '012580'],
  ])('pays %s by its CLABE', (_description, clabe, bankAndPlaza) => {
    expectFields(formatFile('bbva', clabe).records[1], [
      [1, 25, `000000002${createSpaces(16)}`],
      [26, 47, `40${clabe}  `],
      [48, 62, '000000000010005'],
      [63, 102, 'JOSE ANGEL MUNOZ PENA'.padEnd(40)],
      [103, 108, bankAndPlaza],
    ]);
  });
});

describe('Banorte', () => {
  it('names the file by issuer and sequence number', () => {
    expect(formatFile('banorte').name).toBe('NI0432102.pag');
  });

  it('writes the header', () => {
    expectFields(formatFile('banorte').records[0], [
      [1, 3, 'HNE'],
      [4, 8, '04321'],
      [9, 16, '20270115'],
      [17, 18, '02'],
      [19, 24, '000002'],
      [25, 39, '000000000578431'],
      [40, 165, createZeros(126)],
    ]);
  });

  it('pays a Banorte account by its number', () => {
    expectFields(formatFile('banorte').records[1], [
      [1, 1, 'D'],
      [2, 9, '20270115'],
      [10, 19, '0000000017'],
      [20, 99, createSpaces(80)],
      [100, 114, '000000000568426'],
      [115, 117, '072'],
      [118, 119, '01'],
      [120, 137, '000000001234567890'],
      [138, 165, `0 ${createZeros(8)}${createSpaces(18)}`],
    ]);
  });

  it('pays another bank by CLABE', () => {
    expect(readField(formatFile('banorte').records[2], 115, 137)).toBe(`02140${HSBC_CLABE}`);
  });
});

describe('Santander', () => {
  const formatRecords = (nameFields = {}) =>
    formatFile('santander', createClabe('014'), nameFields).records;

  it('writes the header with the month first', () => {
    expectFields(formatRecords()[0], [
      [1, 7, '100001E'],
      [8, 15, '01132027'],
      [16, 31, '65500012345     '],
      [32, 39, '01152027'],
    ]);
  });

  it('writes a detail', () => {
    expectFields(formatRecords()[1], [
      [1, 6, '200002'],
      [7, 13, '17     '],
      [14, 43, 'MUNOZ'.padEnd(30)],
      [44, 63, 'PENA'.padEnd(20)],
      [64, 93, 'JOSE ANGEL'.padEnd(30)],
      [94, 109, '01234567890     '],
      [110, 127, '000000000000568426'],
      [128, 129, '01'],
    ]);
  });

  it('writes a single surname as the paternal one', () => {
    expect(readField(formatRecords({ paternalSurname: null })[2], 14, 63)).toBe('PENA'.padEnd(50));
  });

  it('writes the trailer', () => {
    expectFields(formatRecords()[3], [
      [1, 6, '300004'],
      [7, 11, '00002'],
      [12, 29, '000000000000578431'],
    ]);
  });
});

describe('Banamex', () => {
  it('writes the header', () => {
    expectFields(formatFile('banamex').records[0], [
      [1, 1, '1'],
      [2, 13, '000000004321'],
      [14, 19, '270115'],
      [20, 23, '0002'],
      [24, 59, 'COMPANIA MINERA S A'.padEnd(36)],
      [60, 79, 'NOMINA'.padEnd(20)],
      [80, 84, '15D01'],
    ]);
  });

  it('writes the debit record', () => {
    expectFields(formatFile('banamex').records[1], [
      [1, 5, '21001'],
      [6, 23, '000000000000578431'],
      [24, 25, '01'],
      [26, 45, '00000000065500012345'],
      [46, 51, '000002'],
    ]);
  });

  it.each([
    ['a Banamex account', 2, '001', '568426', '0100000000001234567890', '1', '0000'],
    ['another bank', 3, '002', '010005', `4000${HSBC_CLABE}`, '2', '0021'],
  ])('pays %s', (_description, index, method, cents, account, reference, bankCode) => {
    expectFields(formatFile('banamex').records[index], [
      [1, 10, `30${method}01001`],
      [11, 28, createZeros(12) + cents],
      [29, 50, account],
      [51, 66, reference.padEnd(16)],
      [67, 121, 'JOSE ANGEL,MUNOZ/PENA'.padEnd(55)],
      [122, 261, createSpaces(140)],
      [262, 267, `${bankCode}00`],
      [268, 419, createSpaces(14) + createZeros(8) + createSpaces(130)],
    ]);
  });

  it('keeps the separators of a long name', () => {
    const { records } = formatFile('banamex', HSBC_CLABE, { givenNames: 'A'.repeat(60) });

    expect(readField(records[3], 67, 121)).toBe(`${'A'.repeat(44)},MUNOZ/PENA`);
  });

  it('writes the trailer', () => {
    expectFields(formatFile('banamex').records[4], [
      [1, 4, '4001'],
      [5, 10, '000002'],
      [11, 28, '000000000000578431'],
      [29, 34, '000001'],
      [35, 52, '000000000000578431'],
    ]);
  });
});
