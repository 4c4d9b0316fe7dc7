import { expect, it } from 'vitest';
import { calculateTestLine, createPayEntry, createRegistration } from '../../../test/payroll';
import { listDates } from '../../calendar';

it('has each branch of an SBC of 419.72 for 15 days', () => {
  expect(calculateTestLine().employerCosts).toEqual({
    fixedQuota: '358.97', // 117.31 × 15 × 20.40%
    excessOver3Uma: '11.19', // 67.79 × 15 × 1.10%
    cashBenefits: '44.07', // 6295.80 × 0.70%
    pensionersMedical: '66.11', // × 1.05%
    disabilityAndLife: '110.18', // × 1.75%
    nursery: '62.96', // × 1%
    workRisk: '31.48', // × 0.50%
    oldAge: '470.86', // × 7.479%, the band of 3.58 UMA
    retirement: '125.92', // × 2%
    housing: '314.79', // × 5%
    employeeShare: '0.00',
    stateTax: '180.00', // 6000 × 3%
  });
});

it('pays only retirement and housing during sick leave', () => {
  const line = calculateTestLine({ sickDates: listDates('2027-01-01', '2027-01-15') });

  expect(line.employerCost).toBe('440.71'); // 125.92 + 314.79
});

it("includes the employee's share at the minimum wage", () => {
  // An SBC of 365.28: 0.80 + 13.70 + 20.55 + 34.25 + 61.64
  expect(calculateTestLine({ dailyWage: '348.12' }).employerCosts.employeeShare).toBe('130.94');
});

it("uses each day's registration for the risk premium", () => {
  const other = createRegistration({ id: 'other', isMain: false, workRiskPercent: '2' });

  const line = calculateTestLine({
    companyRegistrations: [createRegistration(), other],
    registrations: [{ validFrom: '2027-01-11', id: 'other' }],
  });

  expect(line.employerCosts.workRisk).toBe('62.96'); // 419.72 × 10 × 0.5% + 419.72 × 5 × 2%
});

it('leaves the concepts that the state does not tax out of its tax', () => {
  const line = calculateTestLine({
    companyRegistrations: [createRegistration({ untaxedConcepts: ['groceryVouchers'] })],
    payEntries: ['groceryVouchers', 'bonus', 'reimbursement'].map((concept) =>
      createPayEntry(concept, { amount: '1000.00' }),
    ),
  });

  expect(line.employerCosts.stateTax).toBe('210.00'); // 7000 × 3%
});

it('counts the days of each project', () => {
  const line = calculateTestLine({ projects: [{ validFrom: '2027-01-11', id: 'assembly' }] });

  expect(line.projectDays).toEqual({ none: 10, assembly: 5 });
});
