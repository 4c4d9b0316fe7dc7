import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createMember } from '../../../../test/factories/companies';
import {
  createEmployee,
  rehireEmployee,
  sendTermination,
  terminateEmployee,
} from '../../../../test/factories/employees';
import { adjustVacation } from '../../../../test/factories/leaves';
import { createPeriod } from '../../../../test/factories/payroll';
import {
  approvePeriod,
  createPaidEmployee,
  createSettledEmployee,
  createSettlement,
  fetchAmounts,
} from '../../../../test/factories/settlements';
import { queryAsSystem } from '../../../../test/sql';

function cancelTermination(client, employee) {
  return client.post(`/employees/${employee.id}/cancel-termination`);
}

async function fetchPeriodStatus(company, period) {
  return (await company.owner.get(`/payroll-periods/${period.id}`)).status;
}

describe('a changed termination', () => {
  it('deletes the open settlement, also for a user without payroll access', async () => {
    const { company, employee, settlement } = await createSettledEmployee();

    await getBody(cancelTermination(await createMember(company, { employees: 'write' }), employee));

    expect(await fetchPeriodStatus(company, settlement)).toBe(404);
  });

  it.each([{ date: '2027-01-21' }, { date: '2027-01-20', cause: 'dismissal' }])(
    'deletes the open settlement when a scheduled termination becomes %j',
    async (termination) => {
      const { company, employee } = await createPaidEmployee();
      await terminateEmployee(company, employee, '2027-01-20');
      const settlement = await createSettlement(company, employee, {
        terminationDate: '2027-01-20',
      });

      await getBody(sendTermination(company.owner, employee, termination));

      expect(await fetchPeriodStatus(company, settlement)).toBe(404);
    },
  );

  it('returns 409 once the settlement is approved', async () => {
    const { company, employee, settlement } = await createSettledEmployee();
    await approvePeriod(company, settlement);

    expect((await cancelTermination(company.owner, employee)).body).toMatchObject({
      status: 409,
      code: 'SETTLEMENT_IS_FINAL',
    });
  });

  it('pays the days that an approved period left out in the next one', async () => {
    const { company, employee } = await createSettledEmployee();
    await createPeriod(company, { status: 'approved' });

    await getBody(cancelTermination(company.owner, employee));
    const nextPeriod = await createPeriod(company, { start: '2027-01-16', end: '2027-01-31' });

    expect(await fetchAmounts(company, nextPeriod, employee)).toMatchObject({
      retroactivePay: '6000.00',
    });
  });
});

describe('a rehire', () => {
  async function createRehiredEmployee() {
    const { company, employee } = await createPaidEmployee();
    await adjustVacation(company, employee, 5);
    await terminateEmployee(company, employee, '2027-01-12');
    const settlement = await createSettlement(company, employee);
    const amounts = await fetchAmounts(company, settlement, employee);
    await rehireEmployee(company, employee, { hireDate: '2027-01-14', dailyWage: '500.00' });
    return { company, employee, settlement, amounts };
  }

  it('leaves the earlier settlement as it was', async () => {
    const { company, employee, settlement, amounts } = await createRehiredEmployee();

    await approvePeriod(company, settlement);

    expect(await fetchAmounts(company, settlement, employee)).toEqual(amounts);
  });

  it('is paid its own days by the ordinary period', async () => {
    const { company, employee } = await createRehiredEmployee();

    const amounts = await fetchAmounts(company, await createPeriod(company), employee);

    expect(amounts.wage).toBe('1000.00');
  });

  it("shares the month's ISR base with the earlier settlement", async () => {
    const { company, employee, settlement } = await createRehiredEmployee();
    await approvePeriod(company, settlement);
    const period = await createPeriod(company, {
      start: '2027-01-16',
      end: '2027-01-31',
      status: 'calculated',
    });

    const [{ taxable }] = await queryAsSystem(
      "select input -> 'monthToDate' ->> 'taxable' as taxable from payroll_lines where period_id = $1 and employee_id = $2",
      [period.id, employee.id],
    );

    expect(taxable).toBe('9772.05'); // 4800 of wages, and 2972.05 + 5 × 400 of vacation
  });

  it('gets a settlement that counts only the new employment', async () => {
    const { company, employee, settlement } = await createRehiredEmployee();
    await approvePeriod(company, settlement);
    await terminateEmployee(company, employee, '2027-01-15');

    const second = await createSettlement(company, employee, { terminationDate: '2027-01-15' });

    expect(await fetchAmounts(company, second, employee)).toMatchObject({
      wage: '1000.00',
      aguinaldo: '41.10', // 500 × 15 × 2 / 365
      vacationPayout: '32.88', // 500 × 12 × 2 / 365
    });
  });
});

it('lists the terminations of the last year that have no settlement, page by page', async () => {
  const { company } = await createSettledEmployee();
  for (const date of ['2025-12-31', '2026-12-01', '2027-01-20']) {
    await terminateEmployee(
      company,
      await createEmployee(company, { hireDate: '2025-01-01' }),
      date,
    );
  }

  const first = await getBody(company.owner.get('/pending-settlements?limit=1'));
  const second = await getBody(
    company.owner.get(`/pending-settlements?cursor=${first.nextCursor}`),
  );

  expect([...first.items, ...second.items]).toMatchObject([
    { terminationDate: '2027-01-20', terminationCause: 'resignation', settlement: null },
    { terminationDate: '2026-12-01', employeeName: 'Sofía Treviño Salazar' },
  ]);
});
