import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Decimal } from '../../money';
import { calculateInstallment, planInstallments } from './installments';
import { findFieldErrors } from './terms';

it('plans installments that sum to the total, the last of them the smallest', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10_000, max: 1e8 }),
      fc.integer({ min: 1, max: 99 }),
      (cents, count) => {
        const total = new Decimal(cents).dividedBy(100);

        const plan = planInstallments(total, calculateInstallment(total, count));

        expect(plan.count).toBe(count);
        expect(
          new Decimal(plan.amount)
            .times(count - 1)
            .plus(plan.lastAmount)
            .toFixed(2),
        ).toBe(total.toFixed(2));
        expect(Number(plan.lastAmount)).toBeLessThanOrEqual(Number(plan.amount));
      },
    ),
  );
});

it.each([
  [{ concept: 'bonus' }, 'amount', 'REQUIRED'],
  [{ concept: 'bonus', amount: '5', percent: '5' }, 'percent', 'CONFLICTS_WITH_AMOUNT'],
  [{ concept: 'bonus', amount: '5', endDate: '2026-12-31' }, 'endDate', 'ENTRY_END_BEFORE_START'],
  [{ concept: 'alimony', percent: '20' }, 'description', 'REQUIRED'],
  [{ concept: 'dailyAllowance', percent: '5' }, 'percent', 'NOT_FOR_CONCEPT'],
  [{ concept: 'loan', amount: '5' }, 'totalAmount', 'REQUIRED'],
  [{ concept: 'loan', amount: '5', recurrence: 'recurring' }, 'recurrence', 'NOT_FOR_CONCEPT'],
  [{ concept: 'loan', amount: '11', totalAmount: '10' }, 'amount', 'INSTALLMENT_EXCEEDS_TOTAL'],
])('rejects %j', (fields, field, code) => {
  const errors = findFieldErrors({ startDate: '2027-01-01', ...fields });

  expect(Object.entries(errors)).toMatchObject([[field, { code }]]);
});
