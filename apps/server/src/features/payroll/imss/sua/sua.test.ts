import { DEFAULT_IMSS_PROFILE } from '@workforce/domain/payroll/imss/profileSchemas';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { anonymousClient, getBody } from '../../../../../test/client';
import { createShift, markShiftWorked } from '../../../../../test/factories/attendance';
import {
  rehireEmployee,
  setWage,
  terminateEmployee,
} from '../../../../../test/factories/employees';
import { createImssCompany, createInsuredEmployee } from '../../../../../test/factories/imss';
import { createApprovedLeave } from '../../../../../test/factories/leaves';
import {
  createCreditFields,
  createPeriod,
  fetchLines,
  sendLineChanges,
} from '../../../../../test/factories/payroll';
import { createPlant } from '../../../../../test/factories/plants';
import {
  createRegistration,
  moveToRegistration,
} from '../../../../../test/factories/registrations';

/** January's export, with each file's records from position 23 on. */
async function exportSua(company, fields = {}) {
  const request = { registrationId: company.id, month: '2027-01', ...fields };
  const result = await getBody(company.owner.post('/exports/sua', request));
  const archive = result.file ? unzipSync(await getBody(anonymousClient.get(result.file.url))) : {};
  const entries = Object.entries(archive).map(([name, bytes]) => [
    name,
    strFromU8(bytes)
      .split('\r\n')
      .slice(0, -1)
      .map((record) => record.slice(22)),
  ]);
  return { ...result, files: Object.fromEntries(entries) };
}

describe('POST /exports/sua', () => {
  it("has only the month's first hires in aseg.txt, unless all employees are requested", async () => {
    const company = await createImssCompany();
    await createInsuredEmployee(company);
    await createInsuredEmployee(company, { serialNumber: 1, hireDate: '2027-01-11' });

    expect((await exportSua(company)).files).toEqual({
      'aseg.txt': [expect.stringContaining('110120270041972')],
      'afil.txt': [expect.stringContaining('27041990NUEVO LEON')],
    });
    expect((await exportSua(company, { includesAllEmployees: true })).recordCounts.aseg).toBe(2);
  });

  it('extends aseg.txt to 168 characters by the setting', async () => {
    const company = await createImssCompany();
    await createInsuredEmployee(company, { hireDate: '2027-01-11' });
    await getBody(company.owner.patch('/imss-settings', { suaRecordLength: 168 }));

    const [record] = (await exportSua(company)).files['aseg.txt'];

    expect(record.slice(164 - 22)).toBe('0Y54');
  });

  it('writes a raise, a termination, and a rehire that restarts the credit', async () => {
    const company = await createImssCompany();
    const employee = await createInsuredEmployee(company, createCreditFields('percentage', '20'));
    await setWage(company, employee, { validFrom: '2027-01-04', dailyWage: '500.00' });
    await terminateEmployee(company, employee, '2027-01-06');
    await rehireEmployee(company, employee, { hireDate: '2027-01-11', dailyWage: '400.00' });

    expect((await exportSua(company)).files).toEqual({
      'movt.txt': [
        '0704012027        000052465',
        '0206012027        000000000',
        '0811012027        000041972',
      ],
      'cred.txt': ['19123456781711012027100200000N'],
    });
  });

  it('writes a sick leave in movt.txt and incap.txt', async () => {
    const company = await createImssCompany();
    const employee = await createInsuredEmployee(company);
    const dates = { startDate: '2027-01-05', endDate: '2027-01-07' };
    await createApprovedLeave(company, { employee, type: 'sick', ...dates });

    expect((await exportSua(company)).files).toEqual({
      'movt.txt': ['1205012027VZ482913030000000'],
      'incap.txt': ['105012027VZ482913003000200107012027'],
    });
  });

  it("follows today's attendance, also after the cutoff and after approval", async () => {
    const company = await createImssCompany();
    const employee = await createInsuredEmployee(company);
    const plant = await createPlant(company);
    const shift = await createShift(company, { employee, plant, date: '2027-01-04' });
    await createShift(company, { employee, plant, date: '2027-01-07' });
    await createShift(company, { employee, plant, date: '2027-01-08' });
    await createPeriod(company, { status: 'approved', attendanceCutoffDate: '2027-01-07' });
    await markShiftWorked(company, shift);

    expect((await exportSua(company)).files['movt.txt']).toEqual(['1107012027        020000000']);
  });

  it("takes the absences of a line whose days were entered, at the period's end", async () => {
    const company = await createImssCompany();
    await createInsuredEmployee(company);
    const [line] = await fetchLines(company, await createPeriod(company, { status: 'calculated' }));
    await getBody(sendLineChanges(company.owner, line, { daysWorked: '13' }));

    expect((await exportSua(company)).files['movt.txt']).toEqual(['1114012027        020000000']);
  });

  it("ends a moved employee in one registration's files and enrolls them in the other's", async () => {
    const company = await createImssCompany();
    const registration = await createRegistration(company);
    const employee = await createInsuredEmployee(company);
    await moveToRegistration(company, registration, [employee], '2027-01-11');

    expect((await exportSua(company)).files).toEqual({
      'movt.txt': ['0210012027        000000000'],
    });
    expect((await exportSua(company, { registrationId: registration.id })).files).toEqual({
      'aseg.txt': [expect.stringContaining('110120270041972')],
      'afil.txt': [expect.stringContaining('27041990NUEVO LEON')],
    });
  });

  it("writes a credit's start and suspension", async () => {
    const company = await createImssCompany();
    const { id } = await createInsuredEmployee(company, {
      ...createCreditFields('fixedFee', '1234.56'),
      infonavitStartDate: '2027-01-05',
    });
    await getBody(
      company.owner.put(`/employees/${id}/infonavit-suspension`, { date: '2027-01-20' }),
    );

    expect((await exportSua(company)).files['cred.txt']).toEqual([
      '19123456781505012027201234560N',
      '19123456781620012027201234560N',
    ]);
  });

  it("writes the position and the IMSS profile's postal code in afil.txt", async () => {
    const company = await createImssCompany();
    const { id } = await createInsuredEmployee(company, {
      hireDate: '2027-01-11',
      position: 'Soldadora',
    });
    const profile = { ...DEFAULT_IMSS_PROFILE, postalCode: '06600' };
    await getBody(company.owner.put(`/employees/${id}/imss-profile`, profile));

    expect((await exportSua(company)).files['afil.txt']).toEqual([
      expect.stringMatching(/^06600.+SOLDADORA {3}F00$/),
    ]);
  });

  describe('a credit whose terms changed on 5 January', () => {
    async function exportCreditsAfter(changes) {
      const company = await createImssCompany();
      const { id } = await createInsuredEmployee(company, createCreditFields('percentage', '20'));
      const notice = { infonavitCreditValue: '25', infonavitStartDate: '2027-01-05' };
      await getBody(company.owner.patch(`/employees/${id}`, notice));
      await getBody(company.owner.patch(`/employees/${id}`, changes));
      return (await exportSua(company)).files['cred.txt'].map((record) => record.slice(0, 20));
    }

    it('changes its number from a later start date', async () => {
      const changes = { infonavitCredit: '1900000002', infonavitStartDate: '2027-01-20' };

      expect(await exportCreditsAfter(changes)).toEqual([
        '19123456781905012027',
        '19000000022020012027',
      ]);
    });

    it('has a corrected number in all its notices', async () => {
      expect(await exportCreditsAfter({ infonavitCredit: '1900000002' })).toEqual([
        '19000000021905012027',
      ]);
    });
  });

  it('lists an employee without a CURP as left out, and writes none of their records', async () => {
    const company = await createImssCompany();
    const employee = await createInsuredEmployee(company, { hireDate: '2027-01-04', curp: null });
    await terminateEmployee(company, employee, '2027-01-08');

    expect(await exportSua(company)).toMatchObject({
      file: null,
      leftOut: [{ employeeId: employee.id, reason: 'missingCurp' }],
    });
  });
});
