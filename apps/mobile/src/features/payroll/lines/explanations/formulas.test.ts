import { formatArithmetic } from './formulas';

const formatFact = (_name, value) => value;

it('prefers entered days to the calculated ones', () => {
  const facts = { paidDays: '15', enteredDays: '12', dailyWage: '400' };

  expect(formatArithmetic('wage', facts, formatFact)).toBe('12 × 400');
});

it('leaves the days out of a credit whose base already sums them', () => {
  const facts = { days: '15', base: '6295.80', percent: '20' };

  expect(formatArithmetic('creditPayment', facts, formatFact)).toBe('6295.80 × 20');
});

it('gives no operation for a week with several wages', () => {
  const facts = { hours: '3', shiftHours: '8', multiplier: '2' };

  expect(formatArithmetic('week', facts, formatFact)).toBeUndefined();
});
