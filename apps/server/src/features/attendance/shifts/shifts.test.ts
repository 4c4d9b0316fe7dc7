import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAttendanceFixture, markShiftExcused } from '../../../../test/factories/attendance';
import { createEmployee } from '../../../../test/factories/employees';
import { testServer } from '../../../../test/testServer';

const HOUR_MS = 3_600_000;

function sendShift({ company, plant, employee }, fields) {
  return company.owner.post('/shifts', {
    plantId: plant.id,
    employeeId: employee.id,
    date: '2027-01-13',
    start: '06:00',
    end: '14:00',
    ...fields,
  });
}

describe('POST /shifts', () => {
  it('keeps Sunday as the work date of a Tijuana shift that starts on Monday in UTC', async () => {
    const { addShift } = await createAttendanceFixture({ timeZone: 'America/Tijuana' });

    expect(await addShift({ date: '2027-01-10', start: '22:30', end: '06:00' })).toMatchObject({
      date: '2027-01-10',
      startsAt: '2027-01-11T06:30:00.000Z',
      endsAt: '2027-01-11T14:00:00.000Z',
    });
  });

  it.each([
    ['2027-03-13', 6],
    ['2027-11-06', 8],
  ])('makes 22:00 to 05:00 in Ciudad Juárez on %s last %i hours', async (date, expectedHours) => {
    const { addShift } = await createAttendanceFixture({ timeZone: 'America/Ciudad_Juarez' });

    const { startsAt, endsAt } = await addShift({ date, start: '22:00', end: '05:00' });

    expect(Date.parse(endsAt) - Date.parse(startsAt)).toBe(expectedHours * HOUR_MS);
  });

  it('returns the first result when the id repeats', async () => {
    const { addShift } = await createAttendanceFixture();
    const shift = await addShift({ id: randomUUID(), date: '2027-01-13' });

    expect(await addShift({ id: shift.id, date: '2027-01-14' })).toEqual(shift);
  });

  it.each([
    [{ end: '06:00' }, 'end', 'SHIFT_WITHOUT_DURATION'],
    [{ start: '25:00' }, 'start', 'INVALID_VALUE'],
    [{ date: '2027-02-30' }, 'date', 'INVALID_VALUE'],
    [{ date: '2026-05-31' }, 'date', 'SHIFT_BEFORE_HIRE'],
  ])('rejects %j at %s', async (fields, field, code) => {
    const response = await sendShift(await createAttendanceFixture(), fields);

    expect(response).toMatchObject({ status: 422, body: { errors: { [field]: { code } } } });
  });

  it.each(['employee', 'plant'])("rejects another company's %s at its field", async (entity) => {
    const otherFixture = await createAttendanceFixture();
    const field = `${entity}Id`;

    const response = await sendShift(await createAttendanceFixture(), {
      [field]: otherFixture[entity].id,
    });

    expect(response.body).toMatchObject({
      status: 422,
      errors: { [field]: { code: 'NOT_FOUND' } },
    });
  });

  it.each([
    ['05:59', 409],
    ['06:00', 201],
  ])(
    'responds to a start at %s, after a night that ends at 06:00, with %i',
    async (start, status) => {
      const fixture = await createAttendanceFixture();
      await fixture.addShift({ date: '2027-01-12', start: '22:00', end: '06:00' });

      expect(await sendShift(fixture, { start })).toMatchObject({ status });
    },
  );

  it('saves one of several concurrent overlapping shifts', async () => {
    const fixture = await createAttendanceFixture();

    const responses = await Promise.all(
      ['06:00', '07:00', '08:00'].map((start) => sendShift(fixture, { start })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });
});

describe('editing a shift', () => {
  it('recalculates the instants from the changed field', async () => {
    const { company, addShift } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-13' });

    const response = await company.owner.patch(`/shifts/${shift.id}`, { end: '02:00' });

    expect(response.body).toMatchObject({ start: '06:00', endsAt: '2027-01-14T08:00:00.000Z' });
  });

  it.each([
    [{ end: '15:00' }, 'SHIFT_OVERLAP'],
    [{ end: '06:00' }, 'SHIFT_WITHOUT_DURATION'],
    [{ date: '2027-01-20' }, 'SHIFT_HAS_RECORDS'],
  ])('rejects %j with %s', async (changes, code) => {
    const { company, addShift } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-13' });
    await addShift({ date: '2027-01-13', start: '14:00', end: '22:00' });
    await markShiftExcused(company, shift);

    const response = await company.owner.patch(`/shifts/${shift.id}`, changes);

    expect(response).toMatchObject({ status: 409, body: { code } });
  });

  it("moves only unfinished shifts when the plant's time zone changes", async () => {
    const { company, plant, addShift, listItems } = await createAttendanceFixture();
    await addShift({ date: '2027-01-11' });
    await addShift({ date: '2027-01-13' });

    await company.owner.patch(`/plants/${plant.id}`, { timeZone: 'America/Tijuana' });

    expect(await listItems('/shifts')).toMatchObject([
      { startsAt: '2027-01-13T14:00:00.000Z' },
      { startsAt: '2027-01-11T12:00:00.000Z' },
    ]);
  });
});

describe('DELETE /shifts/{id}', () => {
  it('deletes a past shift together with its alert', async () => {
    const { company, addShift, listItems } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-11' });

    expect(await company.owner.delete(`/shifts/${shift.id}`)).toMatchObject({ status: 204 });
    expect(await listItems('/alerts')).toEqual([]);
  });

  it('returns 409 once the shift has a check-in', async () => {
    const { company, addShift, addCheckIn } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-12' });
    await addCheckIn({ at: shift.startsAt });

    const response = await company.owner.delete(`/shifts/${shift.id}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'SHIFT_HAS_RECORDS' } });
  });
});

describe("a day's shifts", () => {
  it.each([
    ['2027-01-12T04:59:00-06:00', 1],
    ['2027-01-12T05:00:00-06:00', 0],
  ])("include last night's shift, which ends at 05:00, at %s: %i", async (now, expectedCount) => {
    const { addShift, listItems } = await createAttendanceFixture();
    await addShift({ date: '2027-01-11', start: '22:00', end: '05:00' });
    testServer.clock.setTime(now);

    const shifts = await listItems('/shifts?date=2027-01-12&includeInProgress=true');

    expect(shifts).toHaveLength(expectedCount);
  });

  it('are paged by start, then by name', async () => {
    const { company, addShift, listItems } = await createAttendanceFixture();
    for (const [name, start] of [
      ['Zoe Luna', '06:00'],
      ['Abel Ríos', '07:00'],
      ['Érika Mora', '06:00'],
    ]) {
      await addShift({
        employee: await createEmployee(company, { name }),
        date: '2027-01-12',
        start,
      });
    }

    const { body: firstPage } = await company.owner.get('/shifts?date=2027-01-12&limit=2');
    const secondPage = await listItems(`/shifts?date=2027-01-12&cursor=${firstPage.nextCursor}`);

    const names = [...firstPage.items, ...secondPage].map(({ employeeName }) => employeeName);
    expect(names).toEqual(['Érika Mora', 'Zoe Luna', 'Abel Ríos']);
  });
});
