import { expect, it } from 'vitest';
import { getExportPart, listExportParts } from './parts';

it('splits 25,000 lines into parts that cover each line once', () => {
  expect(listExportParts(25_000)).toEqual([
    { number: 1, partCount: 3, offset: 0, lineCount: 10_000 },
    { number: 2, partCount: 3, offset: 10_000, lineCount: 10_000 },
    { number: 3, partCount: 3, offset: 20_000, lineCount: 5000 },
  ]);
});

it('needs no part for 10,000 lines', () => {
  expect(getExportPart(10_000, {})).toMatchObject({ offset: 0, lineCount: 10_000 });
});

it('asks for a part from 10,001 lines on', () => {
  expect(() => getExportPart(10_001, {})).toThrow('set part to a number from 1 to 2');
});
