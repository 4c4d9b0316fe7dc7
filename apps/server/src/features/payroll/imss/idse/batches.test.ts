import { DEFAULT_IMSS_PROFILE } from '@workforce/domain/payroll/imss/profileSchemas';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../../test/client';
import { createMember, createTestCompany } from '../../../../../test/factories/companies';
import { createContract } from '../../../../../test/factories/documents';
import { setWage } from '../../../../../test/factories/employees';
import {
  createFiledBatch,
  createImssCompany,
  createInsuredEmployee,
  downloadBatch,
  fetchPendingMovements,
  sendBatch,
} from '../../../../../test/factories/imss';

const hireDate = '2027-01-11';

async function createPendingHire() {
  const company = await createImssCompany();
  return { company, employee: await createInsuredEmployee(company, { hireDate }) };
}

describe('IDSE batches', () => {
  it('writes a record for each movement, and the control record', async () => {
    const { company } = await createPendingHire();

    const text = await downloadBatch(company, await getBody(sendBatch(company, 'hire')));

    const [record, controlRecord, rest] = text.split('\r\n');
    expect(record).toMatch(
      /^Y541234510812345678903TREVI#O +SALAZAR +SOFIA +041972 +10011012027000/,
    );
    expect(controlRecord).toMatch(/^\*{13} +000001 +03400 +9$/);
    expect(rest).toBe('');
  });

  it('gives a payroll clerk the worker type of a contract, and the entered clinic', async () => {
    const { company, employee } = await createPendingHire();
    await createContract(company, employee, { start: hireDate, end: '2027-03-31' });
    const clerk = await createMember(company, { payroll: 'write' });
    const profile = { ...DEFAULT_IMSS_PROFILE, familyClinic: 35 };
    await getBody(clerk.put(`/employees/${employee.id}/imss-profile`, profile));

    const batch = await getBody(sendBatch({ ...company, owner: clerk }, 'hire'));

    expect((await downloadBatch(company, batch)).slice(115, 129)).toBe('20011012027035');
  });

  it('keeps a movement pending until the filing is confirmed, and after that is undone', async () => {
    const { company } = await createPendingHire();
    const batch = await getBody(sendBatch(company, 'hire'));
    await downloadBatch(company, batch);
    expect(await fetchPendingMovements(company)).toHaveLength(1);

    await getBody(company.owner.post(`/idse-batches/${batch.id}/confirm`));
    expect(await fetchPendingMovements(company)).toHaveLength(0);

    await getBody(company.owner.post(`/idse-batches/${batch.id}/undo`));
    expect(await fetchPendingMovements(company)).toHaveLength(1);
  });

  it('downloads a filed batch unchanged after its data has changed', async () => {
    const { company, employee } = await createPendingHire();
    const batch = await createFiledBatch(company, 'hire');
    const firstText = await downloadBatch(company, batch);

    await setWage(company, employee, { validFrom: hireDate, dailyWage: '500.00' });
    const changes = { guideNumber: '07406' };
    await getBody(company.owner.patch(`/employer-registrations/${company.id}`, changes));

    expect(await downloadBatch(company, batch)).toBe(firstText);
  });

  it('leaves out an employee with a wrong NSS, who stays pending with the reason', async () => {
    const { company } = await createPendingHire();
    await createInsuredEmployee(company, { hireDate, serialNumber: 1, nss: '12345678900' });

    const batch = await createFiledBatch(company, 'hire');

    expect(batch.movementCount).toBe(1);
    expect(await fetchPendingMovements(company)).toMatchObject([{ leftOutReason: 'invalidNss' }]);
  });

  it('marks only the selected movements as filed elsewhere, also those without an NSS', async () => {
    const { company, employee } = await createPendingHire();
    const other = await createInsuredEmployee(company, { hireDate, serialNumber: 1, nss: null });
    const { id } = (await fetchPendingMovements(company)).find(
      (item) => item.employeeId === other.id,
    );

    await getBody(sendBatch(company, 'hire', { isFiledElsewhere: true, movementIds: [id] }));

    expect(await fetchPendingMovements(company)).toMatchObject([{ employeeId: employee.id }]);
  });

  it('makes a movement that IMSS rejected pending again', async () => {
    const { company } = await createPendingHire();
    const batch = await createFiledBatch(company, 'hire');
    const { items } = await getBody(company.owner.get(`/idse-batches/${batch.id}/movements`));

    await getBody(company.owner.patch(`/idse-movements/${items[0].id}`, { isRejected: true }));

    expect(await fetchPendingMovements(company)).toHaveLength(1);
  });

  it('returns the first batch for a repeated id', async () => {
    const { company } = await createPendingHire();
    const id = randomUUID();
    await getBody(sendBatch(company, 'hire', { id }));

    expect(await getBody(sendBatch(company, 'hire', { id }))).toMatchObject({
      id,
      movementCount: 1,
    });
  });

  it('stores no batch without movements', async () => {
    const company = await createImssCompany();

    expect((await sendBatch(company, 'hire')).body.code).toBe('NO_MOVEMENTS');
    expect((await getBody(company.owner.get('/idse-batches?isFiled=false'))).items).toEqual([]);
  });

  it('does not delete a filed file', async () => {
    const { company } = await createPendingHire();
    const batch = await createFiledBatch(company, 'hire');

    const response = await company.owner.delete(`/idse-batches/${batch.id}`);

    expect(response.body.code).toBe('BATCH_ALREADY_FILED');
  });

  it('names a missing guide number and an unusable registration number', async () => {
    const withoutGuide = await createTestCompany();
    const withoutNumber = await createImssCompany({ employerReg: 'En trámite' });

    expect((await sendBatch(withoutGuide, 'hire')).body.code).toBe('GUIDE_NUMBER_MISSING');
    expect((await sendBatch(withoutNumber, 'hire')).body.code).toBe('REGISTRATION_NUMBER_UNUSABLE');
  });

  it("returns 404 for another company's batch", async () => {
    const { company } = await createPendingHire();
    const batch = await createFiledBatch(company, 'hire');
    const { owner } = await createTestCompany();

    expect((await owner.get(`/idse-batches/${batch.id}/download-url`)).status).toBe(404);
  });
});
