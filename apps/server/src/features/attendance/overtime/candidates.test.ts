// After `runJob`, only the trigger of the next write can make the count change.
import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { adjustShift } from '../../../../test/factories/attendance';
import { createTestCompany } from '../../../../test/factories/companies';
import { createCorrectionFixture } from '../../../../test/factories/corrections';
import { createApprovedLeave } from '../../../../test/factories/leaves';
import { createDecision, createOvertimeFixture } from '../../../../test/factories/overtime';
import { queryAsSystem, queryAsUser } from '../../../../test/sql';
import { testServer } from '../../../../test/testServer';
import { refreshOvertimeCandidatesJob } from './jobs';

function runJob() {
  return refreshOvertimeCandidatesJob.run(testServer.services, undefined);
}

it('stores the status of each candidate, in concurrent job runs', async () => {
  const { company, addStay } = await createOvertimeFixture();
  await addStay('2027-01-04', '08:00', '16:00');
  await addStay('2027-01-05', '08:00', '17:00');

  await Promise.all([runJob(), runJob()]);

  expect(
    await queryAsSystem(
      `select status, is_stale from overtime_candidates where company_id = '${company.id}' order by date`,
    ),
  ).toEqual([
    { status: 'none', isStale: false },
    { status: 'pending', isStale: false },
  ]);
});

it('counts a late check-out before the job runs', async () => {
  const { addWorkedShift, countProposals } = await createOvertimeFixture();

  await addWorkedShift('2027-01-11', '15:00');

  expect(await countProposals()).toBe(1);
});

it('stops counting a decided proposal', async () => {
  const { addWorkedShift, countProposals, decide, listProposals } = await createOvertimeFixture();
  await addWorkedShift('2027-01-11', '15:00');
  await runJob();

  await decide([createDecision((await listProposals())[0])]);

  expect(await countProposals()).toBe(0);
});

it('stops counting a check-out that an adjustment corrects', async () => {
  const { company, addWorkedShift, countProposals } = await createOvertimeFixture();
  const shift = await addWorkedShift('2027-01-11', '15:00');
  await runJob();

  await adjustShift(company, shift, {
    type: 'worked',
    checkInTime: '06:00',
    checkOutTime: '14:00',
  });

  expect(await countProposals()).toBe(0);
});

it('counts a mock-location check-out once it is accepted', async () => {
  const { company, addShift, addCheckIn, countProposals } = await createOvertimeFixture();
  await addCheckIn({ at: (await addShift({ date: '2027-01-11' })).startsAt });
  const checkOut = await addCheckIn({ kind: 'out', at: '2027-01-11T21:00:00Z', isMocked: true });
  await runJob();
  expect(await countProposals()).toBe(0);

  await company.owner.post(`/check-ins/${checkOut.id}/accept`, { reason: 'La vi salir' });

  expect(await countProposals()).toBe(1);
});

it('counts a late check-out whose check-in is uploaded after it', async () => {
  const { addShift, addCheckIn, countProposals } = await createOvertimeFixture();
  const shift = await addShift({ date: '2027-01-11' });
  await addCheckIn({ kind: 'out', at: '2027-01-11T15:00:00-06:00' });
  await runJob();

  await addCheckIn({ at: shift.startsAt });

  expect(await countProposals()).toBe(1);
});

it('counts the check-ins of a time clock', async () => {
  const { company, employee, plant, addShift, countProposals } = await createOvertimeFixture();
  await addShift({ date: '2027-01-11' });
  const records = [
    { kind: 'in', at: '2027-01-11T06:00:00-06:00' },
    { kind: 'out', at: '2027-01-11T15:00:00-06:00' },
  ].map((record) => ({ ...record, employeeId: employee.id, plantId: plant.id }));

  await queryAsUser(
    company.owner,
    `select record_check_ins('${company.id}', 'timeClock', '${JSON.stringify(records)}')`,
  );

  expect(await countProposals()).toBe(1);
});

it('counts a check-out once its shift is shortened', async () => {
  const { company, addWorkedShift, countProposals } = await createOvertimeFixture();
  const shift = await addWorkedShift('2027-01-11', '14:00');
  await runJob();

  await getBody(company.owner.patch(`/shifts/${shift.id}`, { end: '13:00' }));

  expect(await countProposals()).toBe(1);
});

it('counts work without a shift once an earlier shift makes its date a rest day', async () => {
  const { addShift, addStay, countProposals } = await createOvertimeFixture();
  await addStay('2027-01-07', '08:00', '12:00');
  await runJob();

  await addShift({ date: '2027-01-05' });

  expect(await countProposals()).toBe(1);
});

it('counts work without a shift once its date becomes a holiday', async () => {
  const { company, addStay, countProposals } = await createOvertimeFixture();
  await addStay('2027-01-11', '08:00', '12:00');
  await runJob();

  await getBody(company.owner.post('/holidays', { date: '2027-01-11', name: 'Aniversario' }));

  expect(await countProposals()).toBe(1);
});

it('counts work without a shift once its date is on leave', async () => {
  const { company, employee, addStay, countProposals } = await createOvertimeFixture();
  await addStay('2027-01-11', '08:00', '12:00');
  await runJob();

  await createApprovedLeave(company, { employee, type: 'sick', startDate: '2027-01-11' });

  expect(await countProposals()).toBe(1);
});

it('counts an approved correction of a holiday without check-ins', async () => {
  const { plant, addRequest, sendApproval, listItems } = await createCorrectionFixture();
  const times = { checkInTime: '08:00', checkOutTime: '12:00' };

  await sendApproval(await addRequest({ date: '2027-01-01', plantId: plant.id, ...times }));

  expect(await listItems('/overtime-proposals')).toMatchObject([{ minutes: 240, isHoliday: true }]);
});

it("hides candidates from the employee and from another company's owner", async () => {
  const { company, client, addWorkedShift } = await createOvertimeFixture();
  await addWorkedShift('2027-01-11', '15:00');
  const statement = 'select id from overtime_candidates';

  expect(await queryAsUser(company.owner, statement)).toHaveLength(1);
  expect(await queryAsUser(client, statement)).toEqual([]);
  expect(await queryAsUser((await createTestCompany()).owner, statement)).toEqual([]);
});

it('stops counting the rest-day work of a week whose only shift is deleted', async () => {
  const { company, addShift, addStay, countProposals } = await createOvertimeFixture();
  const shift = await addShift({ date: '2027-01-05' });
  await addStay('2027-01-08', '08:00', '13:00');
  await runJob();
  expect(await countProposals()).toBe(1);

  await getBody(company.owner.delete(`/shifts/${shift.id}`));

  expect(await countProposals()).toBe(0);
});

it('counts the work of a day that an earlier hire date adds to the employment', async () => {
  const { company, employee, addStay, countProposals } = await createOvertimeFixture();
  const setHireDate = (date) =>
    queryAsSystem('update employees set hire_date = $1 where company_id = $2 and id = $3', [
      date,
      company.id,
      employee.id,
    ]);
  await addStay('2027-01-05', '08:00', '17:00');
  await setHireDate('2027-01-06');
  await runJob();
  expect(await countProposals()).toBe(0);

  await setHireDate('2027-01-04');

  expect(await countProposals()).toBe(1);
});
