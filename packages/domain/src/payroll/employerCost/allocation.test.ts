import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Decimal } from '../../money';
import { employerCostNames } from '../engine/employerCostNames';
import { allocateToProjects, sumCosts } from './allocation';

function createGroup(amount, projectDays) {
  const costs = Object.fromEntries(employerCostNames.map((name) => [name, amount]));
  return { employerReg: 'Y5412345108', gross: amount, costs, projectDays };
}

it('divides by days', () => {
  // 6,000 × 10 / 15 and 6,000 × 5 / 15
  expect(allocateToProjects(createGroup('6000.00', { a: 10, b: 5 }))).toMatchObject([
    { projectId: 'a', gross: '4000.00' },
    { projectId: 'b', gross: '2000.00' },
  ]);
});

it('gives shares that sum to each amount and are within a centavo of their exact part', () => {
  const dayCountsArbitrary = fc.array(fc.integer({ min: 1, max: 31 }), { minLength: 1 });
  const property = fc.property(fc.nat(), dayCountsArbitrary, (cents, dayCounts) => {
    const group = createGroup(Decimal.div(cents, 100).toFixed(2), { ...dayCounts });
    const centsPerDay = Decimal.div(cents, Decimal.sum(...dayCounts));

    const shares = allocateToProjects(group);
    const errors = shares.map(({ gross }, index) =>
      Decimal.mul(gross, 100).minus(centsPerDay.times(dayCounts[index])).abs(),
    );

    expect(sumCosts(shares)).toMatchObject({ gross: group.gross, costs: group.costs });
    expect(Decimal.max(...errors).toNumber()).toBeLessThanOrEqual(1);
  });
  fc.assert(property);
});
