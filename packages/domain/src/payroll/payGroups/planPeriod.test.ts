import { expect, it } from 'vitest';
import { planNextPeriod, planPeriod } from './planPeriod';

const terms = { paymentDelayDays: 0, cutoffLeadDays: 0 };
const today = '2027-01-12';

it.each([
  ['weekly', '2027-01-31', '2027-02-01', '2027-02-07'],
  ['biweekly', '2028-02-15', '2028-02-16', '2028-02-29'],
  ['biweekly', '2028-02-29', '2028-03-01', '2028-03-14'],
  ['tenDay', '2027-01-20', '2027-01-21', '2027-01-31'],
  ['semimonthly', '2027-02-15', '2027-02-16', '2027-02-28'],
  ['semimonthly', '2027-01-10', '2027-01-11', '2027-01-15'],
  ['monthly', '2027-01-31', '2027-02-01', '2027-02-28'],
])(
  'a %s group that is paid through %s continues from %s to %s',
  (frequency, lastDate, start, end) => {
    const history = { lastPeriod: { end: lastDate }, firstMoveDate: null };

    expect(planNextPeriod({ ...terms, frequency }, history, today)).toMatchObject({ start, end });
  },
);

it('repeats the length, payment delay and cutoff of the last period without a frequency', () => {
  const lastPeriod = {
    start: '2027-01-04',
    end: '2027-01-10',
    paymentDate: '2027-01-12',
    attendanceCutoffDate: '2027-01-07',
  };

  expect(planNextPeriod({ ...terms, frequency: null }, { lastPeriod }, today)).toEqual({
    start: '2027-01-11',
    end: '2027-01-17',
    paymentDate: '2027-01-19',
    attendanceCutoffDate: '2027-01-14',
  });
});

it('limits the usual terms to a period of two days', () => {
  const range = { start: '2027-01-14', end: '2027-01-15' };

  expect(planPeriod({ paymentDelayDays: -5, cutoffLeadDays: 7 }, range)).toMatchObject({
    paymentDate: '2027-01-14',
    attendanceCutoffDate: '2027-01-13',
  });
});
