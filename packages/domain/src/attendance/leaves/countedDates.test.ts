import { describe, expect, it } from 'vitest';
import { countLeaveDates, groupConsecutiveDates } from './countedDates';

/** Thursday the 14th to Tuesday the 19th. */
const period = { type: 'vacation', startDate: '2027-01-14', endDate: '2027-01-19' };

function listCountedDays(records, type = period.type) {
  const { countedDates } = countLeaveDates(
    { ...period, type },
    { shiftDates: [], workDaysPerWeek: 6, holidays: [], sickDates: [], ...records },
  );
  return countedDates.map((date) => Number(date.slice(-2)));
}

describe('countLeaveDates', () => {
  it.each([
    [6, [14, 15, 16, 18, 19]],
    [5, [14, 15, 18, 19]],
  ])('without shifts, counts %i days a week from Monday', (workDaysPerWeek, expectedDays) => {
    expect(listCountedDays({ workDaysPerWeek })).toEqual(expectedDays);
  });

  it('decides each week by whether it has shifts', () => {
    expect(listCountedDays({ shiftDates: ['2027-01-11', '2027-01-17'] })).toEqual([17, 18, 19]);
  });

  it('leaves out a holiday that has a shift', () => {
    const shiftDates = ['2027-01-14', '2027-01-15', '2027-01-20'];

    expect(listCountedDays({ shiftDates, holidays: ['2027-01-15'] })).toEqual([14]);
  });

  it('leaves out the days of sick leave', () => {
    expect(listCountedDays({ sickDates: ['2027-01-15', '2027-01-16'] })).toEqual([14, 18, 19]);
  });

  it('counts every calendar day of a sick leave', () => {
    expect(listCountedDays({ holidays: ['2027-01-15'] }, 'sick')).toEqual([14, 15, 16, 17, 18, 19]);
  });
});

it('groups consecutive dates', () => {
  expect(groupConsecutiveDates(['2027-01-31', '2027-02-01', '2027-02-03'])).toEqual([
    { startDate: '2027-01-31', endDate: '2027-02-01' },
    { startDate: '2027-02-03', endDate: '2027-02-03' },
  ]);
});
