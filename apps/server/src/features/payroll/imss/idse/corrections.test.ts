import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../../test/client';
import { setWage, terminateEmployee } from '../../../../../test/factories/employees';
import {
  createFiledBatch,
  createImssCompany,
  createInsuredEmployee,
  fetchPendingMovements,
  sendBatch,
} from '../../../../../test/factories/imss';

async function createFiledHire() {
  const company = await createImssCompany();
  const employee = await createInsuredEmployee(company, { hireDate: '2027-01-06' });
  await createFiledBatch(company, 'hire');
  const changeHireDate = (hireDate) =>
    getBody(company.owner.patch(`/employees/${employee.id}`, { hireDate }));
  return { company, employee, changeHireDate };
}

describe('a correction after filing', () => {
  it("turns a hire's corrected wage into a salary change on the hire date", async () => {
    const { company, employee } = await createFiledHire();

    await setWage(company, employee, { validFrom: '2027-01-06', dailyWage: '500.00' });

    expect(await fetchPendingMovements(company)).toMatchObject([
      { type: 'salaryChange', date: '2027-01-06', sbc: '524.65', reason: 'correction' },
    ]);
  });

  it('lists the hire again for an earlier hire date', async () => {
    const { company, changeHireDate } = await createFiledHire();

    await changeHireDate('2027-01-04');

    expect(await fetchPendingMovements(company)).toMatchObject([
      { type: 'hire', date: '2027-01-04' },
    ]);
  });

  it('lists a cancellation and a new hire for a later hire date', async () => {
    const { company, changeHireDate } = await createFiledHire();

    await changeHireDate('2027-01-08');

    expect(await fetchPendingMovements(company)).toMatchObject([
      { type: 'cancellation', date: '2027-01-06' },
      { type: 'hire', date: '2027-01-08' },
    ]);
  });

  it('has no file for a cancellation, which is marked as filed elsewhere', async () => {
    const { company, changeHireDate } = await createFiledHire();
    await changeHireDate('2027-01-08');

    expect((await sendBatch(company, 'cancellation')).body.code).toBe('NO_IDSE_FILE');
    await getBody(sendBatch(company, 'cancellation', { isFiledElsewhere: true }));

    expect(await fetchPendingMovements(company)).toMatchObject([{ type: 'hire' }]);
  });

  it('restores the SBC when a filed raise is removed', async () => {
    const { company, employee } = await createFiledHire();
    await setWage(company, employee, { validFrom: '2027-01-08', dailyWage: '500.00' });
    await createFiledBatch(company, 'salaryChange');

    await getBody(company.owner.delete(`/employees/${employee.id}/wages/2027-01-08`));

    expect(await fetchPendingMovements(company)).toMatchObject([
      { type: 'salaryChange', date: '2027-01-08', sbc: '419.72' },
    ]);
  });

  it('lists a hire on the next day when a filed termination is cancelled', async () => {
    const { company, employee } = await createFiledHire();
    await terminateEmployee(company, employee, '2027-01-08');
    await createFiledBatch(company, 'termination');

    await getBody(company.owner.post(`/employees/${employee.id}/cancel-termination`));

    expect(await fetchPendingMovements(company)).toMatchObject([
      { type: 'hire', date: '2027-01-09', reason: 'correction' },
    ]);
  });
});
