import { describe, expect, it } from 'vitest';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createPlantShiftFixture } from '../../../../test/factories/plantShifts';
import { testServer } from '../../../../test/testServer';
import { generateAlertsJob } from './jobs';

// The clock reads 12:00 on this date.
const date = '2027-01-12';
const note = 'Falló el transporte';

/** Ana was absent yesterday. Today she has not arrived, and Beto arrived late. */
async function createAlerts() {
  const fixture = await createPlantShiftFixture(['Ana Luna', 'Beto Mora'], { date });
  const { company, employees, shifts, addShift, takeRollCall, listItems } = fixture;
  await addShift({ date: '2027-01-11', employee: employees[0] });
  await takeRollCall({ shiftIds: [shifts[1].id], timeType: 'now' });
  const alertIds = (await listItems('/alerts')).map(({ id }) => id);
  return {
    ...fixture,
    alertIds,
    sendResolution: (fields, client = company.owner) =>
      client.post('/alerts/resolve', { alertIds, note, isExcused: false, ...fields }),
    async listStatuses() {
      const yesterdayShifts = await listItems('/shifts?date=2027-01-11');
      const todayShifts = await listItems(`/shifts?date=${date}`);
      return [...yesterdayShifts, ...todayShifts].map(({ status }) => status);
    },
  };
}

describe('POST /alerts/resolve', () => {
  it('saves one note on alerts of several types', async () => {
    const { sendResolution, listItems } = await createAlerts();

    const { body } = await sendResolution();

    expect(body).toEqual({ resolvedCount: 3, excusedCount: 0, skippedCount: 0 });
    expect(await listItems('/alerts')).toMatchObject(Array(3).fill({ status: 'resolved', note }));
  });

  it.each([
    [false, false, ['absent', 'missing', 'late']],
    [true, false, ['excused', 'missing', 'late']],
    [false, true, ['absent', 'excused', 'late']],
  ])(
    'with isExcused %s and isMissingExcused %s leaves the shifts %j',
    async (isExcused, isMissingExcused, expectedStatuses) => {
      const { sendResolution, listStatuses } = await createAlerts();

      await sendResolution({ isExcused, isMissingExcused });

      expect(await listStatuses()).toEqual(expectedStatuses);
    },
  );

  it('requires isExcused for an absence', async () => {
    const { sendResolution } = await createAlerts();

    const { body } = await sendResolution({ isExcused: undefined });

    expect(body.errors).toMatchObject({ isExcused: { code: 'REQUIRED' } });
  });

  it.each([
    [true, 0],
    [false, 1],
  ])(
    'with isMissingExcused %s is followed by %i absent alerts',
    async (isMissingExcused, count) => {
      const { sendResolution, listItems } = await createAlerts();
      await sendResolution({ isMissingExcused });

      testServer.clock.setTime(`${date}T14:01:00-06:00`);
      await generateAlertsJob.run(testServer.services);

      expect(await listItems('/alerts?status=open&type=absent')).toHaveLength(count);
    },
  );

  it('skips an alert that someone else resolved, and keeps their decision', async () => {
    const { company, alertIds, sendResolution, listStatuses } = await createAlerts();
    await company.owner.post(`/alerts/${alertIds[0]}/resolve`, { note: 'No avisó' });

    const { body } = await sendResolution({ isExcused: true });

    expect(body).toEqual({ resolvedCount: 2, excusedCount: 0, skippedCount: 1 });
    expect(await listStatuses()).toContain('absent');
  });

  it('excuses a shift once when requests are concurrent', async () => {
    const { sendResolution } = await createAlerts();

    const responses = await Promise.all([1, 2, 3].map(() => sendResolution({ isExcused: true })));

    expect(responses.map(({ body }) => body.excusedCount).sort()).toEqual([0, 0, 1]);
  });

  it("skips another company's alerts", async () => {
    const { sendResolution, listItems } = await createAlerts();

    const { body } = await sendResolution({}, (await createTestCompany()).owner);

    expect(body).toMatchObject({ resolvedCount: 0, skippedCount: 3 });
    expect(await listItems('/alerts?status=open')).toHaveLength(3);
  });

  it('returns 403 with attendance: read', async () => {
    const { company, sendResolution } = await createAlerts();
    const reader = await createMember(company, { attendance: 'read' });

    expect(await sendResolution({}, reader)).toMatchObject({ status: 403 });
  });

  it("returns 409 for a supervisor's own alert", async () => {
    const { company, employees, sendResolution } = await createAlerts();
    const employeeId = employees[0].id;
    const supervisor = await createMember(company, { attendance: 'write' }, { employeeId });

    expect((await sendResolution({}, supervisor)).body.code).toBe('OWN_RECORD');
  });
});

describe('GET /open-alert-groups', () => {
  it('groups the ids by shift, type and arrival', async () => {
    const { listItems } = await createAlerts();

    expect(await listItems('/open-alert-groups')).toMatchObject([
      { date, type: 'late', hasCheckIn: false, alertIds: [expect.any(String)] },
      { date, type: 'late', hasCheckIn: true, alertIds: [expect.any(String)] },
      { date: '2027-01-11', start: '06:00', end: '14:00', type: 'absent' },
    ]);
  });

  it.each([
    ['type=absent', 1],
    [`date=${date}&start=06:00&end=14:00`, 2],
    ['start=22:00', 0],
  ])('with %s has the %i ids that /alerts lists', async (filter, count) => {
    const { listItems } = await createAlerts();

    const groups = await listItems(`/open-alert-groups?${filter}`);
    const alerts = await listItems(`/alerts?status=open&${filter}`);

    expect(alerts).toHaveLength(count);
    expect(groups.flatMap(({ alertIds }) => alertIds).sort()).toEqual(
      alerts.map(({ id }) => id).sort(),
    );
  });

  it("omits a supervisor's own alerts", async () => {
    const { company, employees } = await createAlerts();
    const employeeId = employees[0].id;
    const supervisor = await createMember(company, { attendance: 'write' }, { employeeId });

    expect((await supervisor.get('/open-alert-groups')).body.items).toMatchObject([
      { hasCheckIn: true },
    ]);
  });
});
