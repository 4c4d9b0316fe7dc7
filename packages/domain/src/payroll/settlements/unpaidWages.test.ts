import { expect, it } from 'vitest';
import { findUnpaidWages, getPaidThroughDate } from './unpaidWages';

const week = { start: '2027-01-04', end: '2027-01-10' };
const halfMonth = { start: '2027-01-01', end: '2027-01-15' };

function createHistory(fields) {
  return {
    hireDate: '2026-06-01',
    terminationDate: '2027-01-20',
    lastPaidDate: null,
    openingDate: null,
    firstPeriodStart: null,
    frequency: null,
    referencePeriod: null,
    ...fields,
  };
}

it.each([
  [halfMonth, '2027-02-15', '2027-02-28', 15],
  [week, '2027-02-15', '2027-02-28', 13],
  [week, '2027-01-20', '2027-01-31', 11],
  [halfMonth, '2027-01-15', '2027-02-03', 18],
  [halfMonth, '2027-01-15', '2027-01-15', 0],
])('with periods like %j, the days after %s through %s count for %i', (...values) => {
  const [referencePeriod, paidThroughDate, terminationDate, wageDayCount] = values;
  const history = createHistory({ referencePeriod, terminationDate });

  expect(findUnpaidWages(history, paidThroughDate, '2027-03-01')).toMatchObject({ wageDayCount });
});

it('leaves the earlier periods of a future termination to the ordinary payroll', () => {
  const history = createHistory({ referencePeriod: week });

  expect(findUnpaidWages(history, '2027-01-03', '2027-01-12')).toEqual({
    wageStartDate: '2027-01-18',
    wageDayCount: 3,
  });
});

it('leaves whole periods to the ordinary payroll until at most 31 days remain', () => {
  const history = createHistory({ referencePeriod: halfMonth });

  expect(findUnpaidWages(history, '2026-11-30', '2027-01-20')).toEqual({
    wageStartDate: '2027-01-01',
    wageDayCount: 20,
  });
});

it.each([
  [{ lastPaidDate: '2026-12-31' }, '2027-01-10', '2026-12-31'],
  [{ firstPeriodStart: '2026-05-01' }, '2027-01-10', '2026-05-31'],
  [{ openingDate: '2026-12-31' }, '2027-01-10', '2027-01-10'],
  [{ openingDate: '2026-12-31', firstPeriodStart: '2027-01-16' }, null, '2026-12-31'],
  [{ firstPeriodStart: '2027-01-04' }, null, '2027-01-03'],
  [{ frequency: 'weekly' }, null, '2027-01-17'],
  [{}, null, '2027-01-15'],
])('with %j and the entered date %s, wages are paid through %s', (fields, date, expected) => {
  expect(getPaidThroughDate(createHistory(fields), date)).toBe(expected);
});
