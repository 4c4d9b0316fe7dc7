import { expect, it } from 'vitest';
import { parseDiotLine } from '../../../test/diot';
import { Decimal } from '../../money';
import { mapAmounts } from '../amounts';
import { formatDiotLine } from './formatDiot';

const DOMESTIC_FIELDS = { 1: '04', 2: '85', 3: 'H&E951128469', 54: '01' };
const FOREIGN_SUPPLIER = {
  rfc: 'XEXX010101000',
  operationType: '07',
  name: 'Acme',
  foreignTaxId: '12-3456789',
  country: 'USA',
};

function formatLine(amounts, { ratio = '1', ...supplier } = {}) {
  const entry = {
    supplier: { rfc: 'H&E951128469', name: 'Herrería', operationType: '85', ...supplier },
    amounts: mapAmounts(amounts, (amount) => new Decimal(amount)),
  };
  return formatDiotLine(entry, new Decimal(ratio));
}

it('writes 54 fields, with zeros empty, and ends with CRLF', () => {
  expect(formatLine({ standardPaid: '1000', standardCreditable: '160' })).toBe(
    `04|85|H&E951128469${'|'.repeat(9)}1000${'|'.repeat(10)}160${'|'.repeat(32)}01\r\n`,
  );
});

it.each([
  ['1234567.50', '1234567'],
  ['1234567.51', '1234568'],
  ['0.50', undefined],
  ['-160.00', undefined],
])('writes the amount %s as %s', (withheldVat, expectedField) => {
  expect(parseDiotLine(formatLine({ withheldVat }))[48]).toBe(expectedField);
});

it('caps field 22 at 16% of field 12', () => {
  // 160.54 would round to 161, and 1,003 × 0.16 = 160.48.
  const line = formatLine({ standardPaid: '1003.40', standardCreditable: '160.54' });

  expect(parseDiotLine(line)).toMatchObject({ 12: '1003', 22: '160' });
});

it.each([
  ['north', { 8: '1000', 9: '100', 18: '50', 29: '22' }],
  ['south', { 10: '1000', 11: '100', 20: '50', 33: '22' }],
])("writes 8%% in the %s border's fields", (borderRegion, expectedFields) => {
  const amounts = {
    borderPaid: '1000',
    borderReturned: '100',
    borderCreditable: '50',
    borderExcluded: '22',
  };

  expect(parseDiotLine(formatLine(amounts, { borderRegion }))).toEqual({
    ...DOMESTIC_FIELDS,
    ...expectedFields,
  });
});

it('writes the VAT of a month with only exempt income in field 38', () => {
  const line = formatLine({ standardPaid: '1000', standardExemptShare: '160' }, { ratio: '0' });

  expect(parseDiotLine(line)).toEqual({ ...DOMESTIC_FIELDS, 12: '1000', 38: '160' });
});

it('writes exempt, 0% and out-of-scope values in fields 50 to 52', () => {
  const line = formatLine({ exemptBase: '1', zeroRatedBase: '2', outOfScopeBase: '3' });

  expect(parseDiotLine(line)).toEqual({ ...DOMESTIC_FIELDS, 50: '1', 51: '2', 52: '3' });
});

it.each([
  ['ZZZ', 'Kosovo'],
  ['USA', undefined],
])('for country %s, writes the jurisdiction %s', (country, expectedField) => {
  const line = formatLine({}, { ...FOREIGN_SUPPLIER, country, jurisdiction: 'Kosovo' });

  expect(parseDiotLine(line)[7]).toBe(expectedField);
});

it('keeps a name or tax id from breaking its field or line', () => {
  const supplier = {
    ...FOREIGN_SUPPLIER,
    name: '|Acme |\r\nTools\u2028\u0085Inc|',
    foreignTaxId: '12|34',
  };

  expect(parseDiotLine(formatLine({}, supplier))).toEqual({
    1: '05',
    2: '07',
    4: '12 34',
    5: 'Acme Tools Inc',
    6: 'USA',
    54: '01',
  });
});
