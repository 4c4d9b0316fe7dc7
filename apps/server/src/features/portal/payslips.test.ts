import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createMember, createTestCompany } from '../../../test/factories/companies';
import { createLinkedEmployee, validIdentifiers } from '../../../test/factories/employees';
import { createPayroll, createPeriod } from '../../../test/factories/payroll';

/** An approved period, and the client of its employee. */
async function createPayslip(fields = {}, accessLevels = {}) {
  const payroll = await createPayroll({ status: 'approved', ...fields });
  const link = { employeeId: payroll.employee.id };
  return { ...payroll, client: await createMember(payroll.company, accessLevels, link) };
}

describe('GET /payslips', () => {
  it.each([{}, { payroll: 'read' }])(
    'lists only own final payslips, latest first, with levels %j',
    async (accessLevels) => {
      const { company, employee, client } = await createPayslip({ status: 'closed' }, accessLevels);
      await createLinkedEmployee(company);
      await createPeriod(company, { status: 'approved', start: '2027-01-16', end: '2027-01-31' });
      await createPeriod(company, { status: 'calculated', start: '2027-02-01', end: '2027-02-15' });

      const firstPage = await getBody(client.get('/payslips?limit=1'));
      const nextPage = await getBody(client.get(`/payslips?cursor=${firstPage.nextCursor}`));

      expect([...firstPage.items, ...nextPage.items]).toMatchObject([
        { employeeId: employee.id, start: '2027-01-16' },
        { employeeId: employee.id, start: '2027-01-01', net: '5684.26' },
      ]);
    },
  );

  it("gives an employee none of the company's totals", async () => {
    const { client, period } = await createPayslip();

    expect(JSON.stringify(await getBody(client.get('/payslips')))).not.toContain('Total');
    expect((await client.get(`/payroll-periods/${period.id}`)).status).toBe(403);
  });
});

describe.each(['', '/pdf-url', '/sbc'])('GET /payslips/{id}%s', (suffix) => {
  it("returns 404 for a colleague's payslip", async () => {
    const { company, client, line } = await createPayslip();
    const colleague = await createLinkedEmployee(company);

    expect((await client.get(`/payslips/${line.id}${suffix}`)).status).toBe(200);
    expect((await colleague.client.get(`/payslips/${line.id}${suffix}`)).status).toBe(404);
  });

  it('returns 404 to the owner of another company', async () => {
    const { line } = await createPayslip();
    const otherCompany = await createTestCompany();

    expect((await otherCompany.owner.get(`/payslips/${line.id}${suffix}`)).status).toBe(404);
  });

  it('returns 404 before approval', async () => {
    const { client, line } = await createPayslip({ status: 'calculated' });

    expect((await client.get(`/payslips/${line.id}${suffix}`)).status).toBe(404);
  });
});

it('keeps the names, identifiers and wage that a payslip had when approved', async () => {
  const { company, employee, client, line } = await createPayslip();
  const payslip = await getBody(client.get(`/payslips/${line.id}`));

  const changes = { name: 'Otra Persona', dailyWage: '900.00', ...validIdentifiers };
  await getBody(company.owner.patch(`/employees/${employee.id}`, changes));
  await getBody(company.owner.patch('', { name: 'Otra Empresa', rfc: 'H&E951128469' }));

  expect(await getBody(client.get(`/payslips/${line.id}`))).toEqual(payslip);
});
