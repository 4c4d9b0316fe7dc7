import { normalizeDecimal } from './normalizeDecimal';

it.each([
  ['$1,234.50', '1234.50'],
  ['25,000,000', '25000000'],
  ['450,5', '450.5'],
  ['17,050', '17.050'],
])('normalizes %s to %s', (text, expectedText) => {
  expect(normalizeDecimal(text)).toBe(expectedText);
});
