import { describe, expect, it } from 'vitest';
import { calculateTestLine } from '../../../test/payroll';

describe('an employment that ends in the period', () => {
  it('contributes to IMSS for as many days as one that starts in it', () => {
    const firstFiveDays = calculateTestLine({ terminationDate: '2027-01-05' });
    const lastFiveDays = calculateTestLine({ hireDate: '2027-01-11' });

    expect(firstFiveDays.imss).toBe(lastFiveDays.imss);
  });

  it('pays a complete period if it ends on its last day', () => {
    const line = calculateTestLine({
      start: '2026-02-16',
      end: '2026-02-28',
      hireDate: '2025-06-01',
      terminationDate: '2026-02-28',
    });

    expect(line.gross).toBe('6000.00');
  });

  // 7,000 in 15 days projects to 14,186.67 a month, which is over the cap.
  it("gets the subsidy by the month's real income", () => {
    const line = calculateTestLine({ dailyWage: '1000.00', terminationDate: '2027-01-07' });

    expect(line.subsidy).toBe(calculateTestLine({ dailyWage: '400.00' }).subsidy);
  });

  it('is paid the same once a later rehire is recorded', () => {
    const line = calculateTestLine({
      dailyWage: '1000.00',
      hireDate: '2027-03-01',
      pastEmployments: [{ hireDate: '2026-06-01', terminationDate: '2027-01-07' }],
    });

    expect(line.items).toEqual(
      calculateTestLine({ dailyWage: '1000.00', terminationDate: '2027-01-07' }).items,
    );
  });
});

it('reports no unmet minimum wage on a line without a paid day', () => {
  const date = '2027-01-11';

  const line = calculateTestLine({
    wages: [],
    hireDate: date,
    terminationDate: date,
    absenceDates: [date],
  });

  expect(line).toMatchObject({ daysWorked: '0', unmetMinimumWage: null });
});
