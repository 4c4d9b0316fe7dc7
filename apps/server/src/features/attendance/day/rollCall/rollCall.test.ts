import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { adjustShift, markShiftExcused } from '../../../../../test/factories/attendance';
import { createMember } from '../../../../../test/factories/companies';
import { createPlantShiftFixture } from '../../../../../test/factories/plantShifts';
import { testServer } from '../../../../../test/testServer';

const date = '2027-01-12';
const getInstant = (time, day = date) => new Date(`${day}T${time}:00-06:00`).toISOString();
const setLocalTime = (time) => testServer.clock.setTime(getInstant(time));
const createFixture = (times = { date }) =>
  createPlantShiftFixture(['Ana Luna', 'Beto Mora'], times);

describe('an entry roll call', () => {
  it("saves the shift's start and who marked it", async () => {
    const { company, sendRollCall, listItems } = await createFixture();
    const supervisor = await createMember(
      company,
      { attendance: 'write' },
      { displayName: 'Raúl Garza' },
    );

    const response = await sendRollCall({}, supervisor);

    expect(response).toMatchObject({ status: 201, body: { recordedCount: 2, skippedCount: 0 } });
    const expected = { at: getInstant('06:00'), source: 'rollCall', recordedByName: 'Raúl Garza' };
    expect(await listItems('/check-ins')).toMatchObject([expected, expected]);
  });

  it('resolves the late alerts of those whom it marks', async () => {
    const { shifts, takeRollCall, listItems } = await createFixture();

    await takeRollCall({ shiftIds: [shifts[0].id] });

    expect(await listItems('/alerts?status=open')).toMatchObject([{ employeeName: 'Beto Mora' }]);
  });

  it('adds nothing when requests are concurrent', async () => {
    const { takeRollCall, listItems } = await createFixture();

    const results = await Promise.all([takeRollCall(), takeRollCall(), takeRollCall()]);

    expect(results.map(({ recordedCount }) => recordedCount).sort()).toEqual([0, 0, 2]);
    expect(await listItems('/check-ins')).toHaveLength(2);
  });

  it('adds one record for a repeated shift id', async () => {
    const { shifts, takeRollCall } = await createFixture();

    const result = await takeRollCall({ shiftIds: [shifts[0].id, shifts[0].id] });

    expect(result).toEqual({ recordedCount: 1, skippedCount: 0 });
  });

  it('keeps the time of an employee who checked in by phone', async () => {
    const { addShift, addCheckIn, getShift, takeRollCall } = await createFixture();
    const shift = await addShift({ date });
    await addCheckIn({ at: getInstant('06:40') });

    expect(await takeRollCall({ shiftIds: [shift.id] })).toMatchObject({ skippedCount: 1 });
    expect(await getShift(shift)).toMatchObject({ checkInAt: getInstant('06:40') });
  });

  it('skips an excused shift', async () => {
    const { company, shifts, takeRollCall } = await createFixture();
    await markShiftExcused(company, shifts[0]);

    expect(await takeRollCall()).toEqual({ recordedCount: 1, skippedCount: 1 });
  });

  it('saves nothing when an absent adjustment voids one entry', async () => {
    const { company, shifts, sendRollCall, listItems } = await createFixture();
    await adjustShift(company, shifts[1], { type: 'absent' });

    expect(await sendRollCall()).toMatchObject({
      status: 409,
      body: { code: 'ENTRY_VOIDED', parameters: { employeeName: 'Beto Mora' } },
    });
    expect(await listItems('/check-ins')).toEqual([]);
  });

  it('saves nothing when an adjacent shift would take the entry', async () => {
    const { employees, addShift, sendRollCall, listItems } = await createFixture();
    await addShift({ date, employee: employees[0], start: '14:00', end: '22:00' });
    setLocalTime('13:30');

    expect(await sendRollCall({ timeType: 'now' })).toMatchObject({
      body: { code: 'RECORD_NOT_APPLIED', parameters: { employeeName: 'Ana Luna' } },
    });
    expect(await listItems('/check-ins')).toEqual([]);
  });
});

describe('an exit roll call', () => {
  it("taken at 14:40 saves the shift's end", async () => {
    const { shifts, takeRollCall, getShift } = await createFixture();
    await takeRollCall();
    setLocalTime('14:40');

    await takeRollCall({ kind: 'out' });

    expect(await getShift(shifts[0])).toMatchObject({ checkOutAt: getInstant('14:00') });
  });

  it('adds nothing when repeated later', async () => {
    const { takeRollCall } = await createFixture();
    await takeRollCall();
    await takeRollCall({ kind: 'out' });
    setLocalTime('12:05');

    expect(await takeRollCall({ kind: 'out' })).toEqual({ recordedCount: 0, skippedCount: 2 });
  });

  it('returns 409 for an employee without an entry', async () => {
    const { shifts, takeRollCall, sendRollCall } = await createFixture();
    await takeRollCall({ shiftIds: [shifts[0].id] });

    expect(await sendRollCall({ kind: 'out' })).toMatchObject({
      body: { code: 'EXIT_WITHOUT_ENTRY', parameters: { employeeName: 'Beto Mora' } },
    });
  });

  it('returns 409 for a time before an entry', async () => {
    const { takeRollCall, sendRollCall } = await createFixture();
    await takeRollCall({ timeType: 'typed', time: '09:00' });

    const response = await sendRollCall({ kind: 'out', timeType: 'typed', time: '08:00' });

    expect(response.body.code).toBe('EXIT_BEFORE_ENTRY');
  });

  it('follows an entry from a manual adjustment', async () => {
    const { company, shifts, takeRollCall } = await createFixture();
    await adjustShift(company, shifts[0], { type: 'worked', checkInTime: '06:00' });

    const result = await takeRollCall({ kind: 'out', shiftIds: [shifts[0].id] });

    expect(result.recordedCount).toBe(1);
  });
});

it('records a night shift of a past date', async () => {
  const times = { date: '2027-01-05', start: '22:00', end: '06:00' };
  const { shifts, takeRollCall, getShift, listItems } = await createFixture(times);

  await takeRollCall();
  await takeRollCall({ kind: 'out', timeType: 'typed', time: '07:30' });

  expect(await getShift(shifts[0])).toMatchObject({
    checkInAt: getInstant('22:00', '2027-01-05'),
    checkOutAt: getInstant('07:30', '2027-01-06'),
  });
  expect(await listItems('/alerts?status=open')).toEqual([]);
});

it.each([
  [['firstIn', 'firstOut', 'secondIn', 'secondOut']],
  [['firstIn', 'secondIn', 'firstOut', 'secondOut']],
  [['secondIn', 'secondOut', 'firstIn', 'firstOut']],
])('records both of two adjacent shifts in the order %j', async (steps) => {
  const pastDate = '2027-01-05';
  const fixture = await createPlantShiftFixture(['Ana Luna'], { date: pastDate });
  const { employees, addShift, takeRollCall, listItems } = fixture;
  const times = { date: pastDate, start: '14:00', end: '22:00' };
  const secondShift = await addShift({ ...times, employee: employees[0] });
  const second = { ...times, shiftIds: [secondShift.id] };
  const rollCalls = {
    firstIn: {},
    firstOut: { kind: 'out' },
    secondIn: second,
    secondOut: { ...second, kind: 'out' },
  };

  for (const step of steps) await takeRollCall(rollCalls[step]);

  expect(await listItems(`/shifts?date=${pastDate}`)).toMatchObject([
    { checkInAt: getInstant('06:00', pastDate), checkOutAt: getInstant('14:00', pastDate) },
    { checkInAt: getInstant('14:00', pastDate), checkOutAt: getInstant('22:00', pastDate) },
  ]);
});

it.each([
  [{ timeType: 'typed', time: '12:01' }, 422, 'TIME_IN_FUTURE'],
  [{ timeType: 'typed' }, 422, 'REQUIRED'],
  [{ shiftIds: [] }, 422, 'TOO_FEW'],
  [{ shiftIds: Array.from({ length: 10_001 }, () => randomUUID()) }, 422, 'TOO_MANY'],
  [{ start: '07:00' }, 409, 'ROLL_CALL_OUTDATED'],
])('rejects invalid input %#', async (fields, status, code) => {
  const { sendRollCall } = await createFixture();

  const response = await sendRollCall(fields);

  expect(response.status).toBe(status);
  expect(JSON.stringify(response.body)).toContain(code);
});

it("rejects the entry of tomorrow's shift", async () => {
  const { sendRollCall } = await createFixture({ date: '2027-01-13' });

  expect((await sendRollCall()).body.errors.timeType.code).toBe('TIME_OUTSIDE_SHIFT');
});
