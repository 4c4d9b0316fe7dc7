import { expect, it } from 'vitest';
import { getDefaultBreak, hasValidBreaks } from './breaks';

it.each([
  [['02:00'], true],
  [['05:30', '22:00'], true],
  [['05:31'], false],
  [['21:45'], false],
  [['23:45', '00:10'], false],
])('finds half-hour breaks at %j valid for 22:00 to 06:00: %s', (starts, expectedResult) => {
  const breaks = starts.map((start) => ({ start, minutes: 30, isPaid: true }));

  expect(hasValidBreaks({ start: '22:00', end: '06:00', breaks })).toBe(expectedResult);
});

it('suggests a paid half hour in the middle of a night shift', () => {
  expect(getDefaultBreak({ start: '22:00', end: '06:00' })).toEqual({
    start: '02:00',
    minutes: 30,
    isPaid: true,
  });
});
