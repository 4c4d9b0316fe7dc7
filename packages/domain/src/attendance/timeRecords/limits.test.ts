import { expect, it } from 'vitest';
import { assertTimeRecordSize } from './limits';

const LEAP_YEAR = { startDate: '2028-01-01', endDate: '2028-12-31' };
const MONTH = { startDate: '2027-01-01', endDate: '2027-01-31' };

it.each([
  ['csv', 300, LEAP_YEAR],
  ['csv', 10_000, MONTH],
  ['pdf', 1000, MONTH],
])('accepts a %s of %i employees for %j', (format, employeeCount, range) => {
  expect(() => assertTimeRecordSize(format, employeeCount, range)).not.toThrow();
});

it('names the most days that fit', () => {
  expect(() => assertTimeRecordSize('csv', 10_000, LEAP_YEAR)).toThrow(
    expect.objectContaining({
      problem: expect.objectContaining({
        status: 413,
        parameters: { employeeCount: 10_000, maxDayCount: 400_000 / 10_000 },
      }),
    }),
  );
});
