import { expect, it } from 'vitest';
import { normalizeCandidateSearch } from './search';

it.each([
  ['(81) 1234', '811234'],
  ['+52 81', '5281'],
  ['044 81 1234 5678', '+528112345678'],
  ['Ma. Luisa', 'Ma. Luisa'],
  ['operador 2', 'operador 2'],
  ['-', '-'],
])('normalizes %j to %j', (search, expectedSearch) => {
  expect(normalizeCandidateSearch(search)).toBe(expectedSearch);
});
