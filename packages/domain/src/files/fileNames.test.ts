import { expect, it } from 'vitest';
import { formatFileName } from './fileNames';

it.each([
  ['Identificación oficial Íñigo Muñoz', 'Identificación_oficial_Íñigo_Muñoz.pdf'],
  ['recibo-A/17-2027-01-15', 'recibo-A_17-2027-01-15.pdf'],
  ['../Ma. José #2', '_Ma_José_2.pdf'],
])('formats the title %j as %j', (title, expectedName) => {
  expect(formatFileName(title, 'pdf')).toBe(expectedName);
});

it('truncates a long title', () => {
  expect(formatFileName('ñ'.repeat(360), 'jpg')).toBe(`${'ñ'.repeat(100)}.jpg`);
});
