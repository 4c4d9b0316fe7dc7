import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { anonymousClient, getBody } from '../../../test/client';
import { createMember } from '../../../test/factories/companies';
import { createLinkedEmployee, validIdentifiers } from '../../../test/factories/employees';
import { createCreditFields, createPayroll, createPeriod } from '../../../test/factories/payroll';

/** An approved period, and the client of its employee. */
async function createPayslip(fields = {}, accessLevels = {}) {
  const payroll = await createPayroll({ status: 'approved', ...fields });
  const link = { employeeId: payroll.employee.id };
  return { ...payroll, client: await createMember(payroll.company, accessLevels, link) };
}

async function readPdf(client, line) {
  const { url } = await getBody(client.get(`/payslips/${line.id}/pdf-url`));
  const content = await getBody(anonymousClient.get(url));
  return extractText(new Uint8Array(content), { mergePages: true });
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

describe.each(['', '/pdf-url'])('GET /payslips/{id}%s', (suffix) => {
  it("returns 404 for a colleague's payslip", async () => {
    const { company, client, line } = await createPayslip();
    const colleague = await createLinkedEmployee(company);

    expect((await client.get(`/payslips/${line.id}${suffix}`)).status).toBe(200);
    expect((await colleague.client.get(`/payslips/${line.id}${suffix}`)).status).toBe(404);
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

describe('the PDF', () => {
  it('names both parties, the period and each amount, and is not a CFDI', async () => {
    const { client, line } = await createPayslip({ employeeFields: validIdentifiers });

    const { text } = await readPdf(client, line);

    for (const expectedText of [
      'Aceros del Norte RFC EKU9003173C9 Registro patronal Y5412345108',
      'Sofía Treviño Salazar',
      `CURP ${validIdentifiers.curp}`,
      `NSS ${validIdentifiers.nss}`,
      'Del 01/01/2027 al 15/01/2027',
      'Días pagados 15',
      'Sueldo $6,000.00',
      'ISR $162.14',
      'IMSS $153.60',
      'NETO A PAGAR $5,684.26',
      'no es un CFDI timbrado',
    ]) {
      expect(text).toContain(expectedText);
    }
  });

  it('is the same for a member with payroll: read', async () => {
    const { company, client, line } = await createPayslip();
    const reader = await createMember(company, { payroll: 'read' });

    expect(await readPdf(reader, line)).toEqual(await readPdf(client, line));
  });

  it('fits a long name, every deduction and a shortfall on one page', async () => {
    const name =
      'María de los Ángeles Guadalupe Concepción Argüelles de la Peña y Núñez de Zúñiga Ibáñez del Río';
    const employeeFields = { name, ...createCreditFields('fixedFee', '20000') };
    const { client, line } = await createPayslip({ employeeFields });

    const { text, totalPages } = await readPdf(client, line);

    expect(text).toContain(name);
    expect(text).toContain('El pago no cubrió $4,500.23'); // 40000 × 15/59 + 15 − 5684.26
    expect(totalPages).toBe(1);
  });

  it('prints a name with letters that Spanish does not have', async () => {
    const { client, line } = await createPayslip({ employeeFields: { name: 'José Nguyễn' } });

    expect((await readPdf(client, line)).text).toContain('José Nguyễn');
  });
});
