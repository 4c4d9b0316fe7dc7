import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createMember } from '../../../../test/factories/companies';
import {
  createImssCompany,
  createInsuredEmployee,
  fetchPendingMovements,
} from '../../../../test/factories/imss';
import { createPeriod, fetchLines } from '../../../../test/factories/payroll';
import { createEntry } from '../../../../test/factories/payrollEntries';
import { createRegistration, moveToRegistration } from '../../../../test/factories/registrations';

/** Hired on 16 December, with a bonus of 800.00 in those 16 days: 50.00 a day. */
async function createDecemberBonus() {
  const company = await createImssCompany({ startDate: '2026-12-20' });
  const employee = await createInsuredEmployee(company, { hireDate: '2026-12-16' });
  await createEntry(company, employee, { startDate: '2026-12-20', amount: '800.00' });
  const dates = { start: '2026-12-16', end: '2026-12-31' };
  const december = await createPeriod(company, { ...dates, status: 'approved' });
  return { company, employee, december };
}

async function fetchJanuarySbc(company) {
  const [line] = await fetchLines(company, await createPeriod(company, { status: 'calculated' }));
  return line.sbc;
}

describe('the variable SBC of each bimester', () => {
  it("adds one bimester's bonus to the next one's lines", async () => {
    const { company, december } = await createDecemberBonus();

    expect(await fetchLines(company, december)).toMatchObject([{ sbc: '419.72' }]);
    expect(await fetchJanuarySbc(company)).toBe('469.72');
  });

  it("is a salary change due in the bimester's first five business days", async () => {
    const { company } = await createDecemberBonus();

    expect(await fetchPendingMovements(company)).toMatchObject([
      { date: '2027-01-01', reason: 'variableWage', sbc: '469.72', deadline: '2027-01-08' },
    ]);
  });

  it("shows a user without a payroll level the payslip's SBC and registration, and no pay", async () => {
    const { company, employee } = await createDecemberBonus();
    const allowance = { concept: 'dailyAllowance', recurrence: 'recurring', amount: '10.00' };
    await createEntry(company, employee, allowance);
    const aguinaldo = { name: 'aguinaldoDays', validFrom: '2027-01-01', value: '30' };
    await getBody(company.owner.post('/payroll-parameters', aguinaldo));
    await moveToRegistration(company, await createRegistration(company), [employee], '2027-01-01');
    const clerk = await createMember(company, { employees: 'read' });

    // 400 × (365 + 30 + 3) / 365 + 10 = 446.16
    expect(await getBody(clerk.get(`/employees/${employee.id}/sbc`))).toMatchObject({
      employerReg: 'B5510768108',
      derivation: { fixedWage: '446.16', variableWage: '50.00', sbc: '496.16', variableBase: null },
    });
    expect(await fetchJanuarySbc(company)).toBe('496.16');
  });

  it('shows payroll the pay and the days that give it', async () => {
    const { company, employee } = await createDecemberBonus();

    const { derivation } = await getBody(company.owner.get(`/employees/${employee.id}/sbc`));

    expect(derivation.variableBase).toEqual({ variablePay: '800.00', wageDays: 16 });
  });

  it("takes a new hire's expected amount in the line and the hire", async () => {
    const company = await createImssCompany();
    const { id } = await createInsuredEmployee(company, { hireDate: '2027-01-11' });

    const path = `/employees/${id}/variable-wages/2027-01-01`;
    await getBody(company.owner.put(path, { dailyAmount: '30.00' }));

    expect(await fetchJanuarySbc(company)).toBe('449.72');
    expect(await fetchPendingMovements(company)).toMatchObject([{ type: 'hire', sbc: '449.72' }]);
  });

  it('rejects a date that does not start a bimester', async () => {
    const company = await createImssCompany();
    const { id } = await createInsuredEmployee(company);

    const path = `/employees/${id}/variable-wages/2027-02-01`;

    expect((await company.owner.put(path, { dailyAmount: '30.00' })).status).toBe(422);
  });
});
