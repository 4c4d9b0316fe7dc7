import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createMember } from '../../../../test/factories/companies';
import { setWage } from '../../../../test/factories/employees';
import { createPayroll, createPeriod, fetchLines } from '../../../../test/factories/payroll';
import { createEntry } from '../../../../test/factories/payrollEntries';

// 400.00 × (365 + 15 + 12 × 25%) / 365
const firstYearSteps = { date: '2027-01-15', dailyWage: '400.00', factor: '1.0493', sbc: '419.72' };

function sendLineRequest(client, line) {
  return client.get(`/payroll-periods/${line.periodId}/lines/${line.id}/sbc`);
}

describe("a line's SBC", () => {
  it.each(['draft', 'calculated', 'approved'])('has its steps in a %s period', async (status) => {
    const { company, line } = await createPayroll({ status });

    const { derivation } = await getBody(sendLineRequest(company.owner, line));

    expect(derivation).toMatchObject(firstYearSteps);
  });

  it('is that of the last day when the wage changes inside the period', async () => {
    const { company, employee } = await createPayroll();
    await setWage(company, employee, { validFrom: '2027-01-20', dailyWage: '500.00' });
    const dates = { start: '2027-01-16', end: '2027-01-31' };
    const [line] = await fetchLines(company, await createPeriod(company, dates));

    const { derivation } = await getBody(sendLineRequest(company.owner, line));

    expect([derivation.sbc, line.sbc]).toEqual(['524.65', '524.65']); // 500.00 × 1.0493
  });

  it('includes a daily allowance', async () => {
    const { company, employee, line } = await createPayroll();
    const allowance = { concept: 'dailyAllowance', recurrence: 'recurring', amount: '20.00' };
    await createEntry(company, employee, allowance);

    const { derivation } = await getBody(sendLineRequest(company.owner, line));

    expect(derivation).toMatchObject({ dailyAllowance: '20.00', sbc: '439.72' });
  });

  it('needs payroll: read', async () => {
    const { company, employee, line } = await createPayroll({ status: 'calculated' });
    const client = await createMember(company, {}, { employeeId: employee.id });

    expect((await sendLineRequest(client, line)).status).toBe(403);
  });
});

it("gives an employee the steps of their payslip's SBC, as they were when approved", async () => {
  const { company, employee, line } = await createPayroll({ status: 'approved' });
  const client = await createMember(company, {}, { employeeId: employee.id });
  await setWage(company, employee, { validFrom: '2027-01-05', dailyWage: '500.00' });

  const { derivation } = await getBody(client.get(`/payslips/${line.id}/sbc`));

  expect(derivation).toMatchObject(firstYearSteps);
});
