import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createOvertimeFixture } from '../../../../test/factories/overtime';

const DATE = '2027-01-10';

function sendAdjustment({ company, employee, plant }, fields = {}, client = company.owner) {
  return client.post('/day-adjustments', {
    employeeId: employee.id,
    date: DATE,
    plantId: plant.id,
    checkInTime: '08:00',
    checkOutTime: '13:00',
    reason: 'Inventario',
    ...fields,
  });
}

it('proposes the work of a rest day', async () => {
  const fixture = await createOvertimeFixture();
  await fixture.addShift({ date: '2027-01-08' });

  await sendAdjustment(fixture);

  expect(await fixture.getDay(DATE)).toMatchObject({ isRestDay: true, incidents: ['adjusted'] });
  expect(await fixture.listProposals()).toMatchObject([{ date: DATE, minutes: 5 * 60 }]);
});

it('adds the check-out that a stay lacks', async () => {
  const fixture = await createOvertimeFixture();
  await fixture.addCheckIn({ at: `${DATE}T08:00:00-06:00` });

  await sendAdjustment(fixture, { plantId: null });

  expect(await fixture.getDay(DATE)).toMatchObject({ ordinaryMinutes: 5 * 60 });
});

it("leaves to Monday's stay the hours that Sunday's overrun shares with it", async () => {
  const fixture = await createOvertimeFixture();
  const shift = await fixture.addShift({ date: DATE, start: '14:00', end: '22:00' });
  await sendAdjustment(fixture, { date: '2027-01-11', checkInTime: '00:00' });

  await fixture.company.owner.post(`/shifts/${shift.id}/adjustments`, {
    type: 'worked',
    checkInTime: '14:00',
    checkOutTime: '04:00',
    reason: 'Ajuste',
  });

  expect((await fixture.getDay(DATE)).proposal.minutes).toBe(2 * 60);
});

it('returns the first result when the id repeats', async () => {
  const fixture = await createOvertimeFixture();
  const id = randomUUID();

  const [first, second] = await Promise.all([1, 2].map(() => sendAdjustment(fixture, { id })));

  expect(second).toMatchObject({ status: 201, body: first.body });
});

it('rejects a day that has a shift', async () => {
  const fixture = await createOvertimeFixture();
  await fixture.addShift({ date: DATE });

  expect((await sendAdjustment(fixture)).body.errors.shiftId.code).toBe('REQUIRED');
});

it('rejects a stay of over 14 hours', async () => {
  const response = await sendAdjustment(await createOvertimeFixture(), { checkOutTime: '22:01' });

  expect(response.body.errors.checkOutTime.code).toBe('WORKDAY_TOO_LONG');
});

it('returns 403 to attendance: read', async () => {
  const fixture = await createOvertimeFixture();
  const reader = await createMember(fixture.company, { attendance: 'read' });

  expect((await sendAdjustment(fixture, {}, reader)).status).toBe(403);
});

it("returns 404 for another company's employee", async () => {
  const fixture = await createOvertimeFixture();

  expect((await sendAdjustment(fixture, {}, (await createTestCompany()).owner)).status).toBe(404);
});
