import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { markShiftExcused } from '../../../../test/factories/attendance';
import { createCorrectionFixture, getShiftTarget } from '../../../../test/factories/corrections';
import { createEmployee } from '../../../../test/factories/employees';
import { testServer } from '../../../../test/testServer';

const date = '2027-01-11';

/** A shift on January 11 from 06:00 to 14:00, with no check-in. */
async function createAbsence() {
  const fixture = await createCorrectionFixture();
  const shift = await fixture.addShift({ date });
  return { ...fixture, shift, excuse: { ...getShiftTarget(shift), type: 'excused' } };
}

describe('POST /correction-requests', () => {
  it('stores only the time that differs from the record', async () => {
    const { shift, addCheckIn, addRequest } = await createAbsence();
    await addCheckIn({ at: `${date}T05:58:30-06:00` });

    const request = await addRequest({
      ...getShiftTarget(shift),
      checkInTime: '05:58',
      checkOutTime: '14:00',
    });

    expect(request).toMatchObject({
      status: 'requested',
      checkInAt: null,
      checkOutAt: shift.endsAt,
    });
  });

  it("dates a night shift's check-out on the next day, in the plant's time zone", async () => {
    const { addShift, addRequest } = await createCorrectionFixture({ timeZone: 'America/Tijuana' });
    const shift = await addShift({ date, start: '22:00', end: '05:00' });
    const times = { checkInTime: '22:00', checkOutTime: '05:10' };

    expect(await addRequest({ ...getShiftTarget(shift), ...times })).toMatchObject({
      checkInAt: '2027-01-12T06:00:00.000Z',
      checkOutAt: '2027-01-12T13:10:00.000Z',
    });
  });

  it('returns the first result to concurrent repeats of an id', async () => {
    const { excuse, addRequest } = await createAbsence();
    const fields = { ...excuse, id: randomUUID() };

    const [first, ...repeats] = await Promise.all([fields, fields, fields].map(addRequest));

    expect(repeats).toEqual([first, first]);
  });

  it('keeps one open request for a shift', async () => {
    const { excuse, sendRequest } = await createAbsence();

    const responses = await Promise.all([excuse, excuse].map(sendRequest));

    expect(responses.map(({ body }) => body.code).sort()).toEqual([
      'CORRECTION_ALREADY_REQUESTED',
      undefined,
    ]);
  });

  it('keeps one open request for a day without a shift', async () => {
    const { plant, addRequest, sendRequest } = await createCorrectionFixture();
    const fields = { date, plantId: plant.id, checkInTime: '08:00', checkOutTime: '12:00' };
    await addRequest(fields);

    expect((await sendRequest(fields)).body.code).toBe('CORRECTION_ALREADY_REQUESTED');
  });

  it.each([
    [{ checkInTime: '06:30', checkOutTime: '14:00' }, 'checkInTime', 'TIMES_UNCHANGED'],
    [{ checkInTime: '14:00' }, 'checkInTime', 'AFTER_SHIFT_END'],
    [{ checkOutTime: '23:01' }, 'checkOutTime', 'WORKDAY_TOO_LONG'],
    [{ type: 'excused' }, 'type', 'NO_ABSENCE_TO_EXCUSE'],
    [{}, 'checkInTime', 'REQUIRED'],
    [{ checkInTime: '06:00', reason: ' ' }, 'reason', 'REQUIRED'],
    [{ checkInTime: '06:00', shiftId: null }, 'shiftId', 'REQUIRED'],
    [{ checkInTime: '06:00', date: '2027-01-10' }, 'shiftId', 'NOT_FOUND'],
  ])('rejects %j for a shift worked from 06:30 to 14:00', async (fields, field, code) => {
    const { shift, addCheckIn, sendRequest } = await createAbsence();
    await addCheckIn({ at: `${date}T06:30:00-06:00` });
    await addCheckIn({ kind: 'out', at: shift.endsAt });

    const response = await sendRequest({ ...getShiftTarget(shift), ...fields });

    expect(response).toMatchObject({ status: 422, body: { errors: { [field]: { code } } } });
  });

  it.each([
    [{ checkOutTime: null }, 'checkOutTime', 'REQUIRED'],
    [{ checkInTime: null }, 'checkInTime', 'REQUIRED'],
    [{ plantId: null }, 'plantId', 'REQUIRED'],
    [{ plantId: randomUUID() }, 'plantId', 'NOT_FOUND'],
    [{ checkOutTime: '23:01' }, 'checkOutTime', 'WORKDAY_TOO_LONG'],
    [{ checkInTime: '04:59' }, 'checkInTime', 'OVERLAPS_OTHER_WORK'],
    [{ date: '2027-01-13' }, 'checkInTime', 'TIME_IN_FUTURE'],
  ])('rejects case %# for the rest day after a night shift', async (fields, field, code) => {
    const { plant, addShift, sendRequest } = await createCorrectionFixture();
    await addShift({ date: '2027-01-10', start: '22:00', end: '05:00' });
    const times = { checkInTime: '08:00', checkOutTime: '12:00' };

    const response = await sendRequest({ date, plantId: plant.id, ...times, ...fields });

    expect(response).toMatchObject({ status: 422, body: { errors: { [field]: { code } } } });
  });

  it("rejects a colleague's shift", async () => {
    const { company, addShift, sendRequest } = await createCorrectionFixture();
    const shift = await addShift({ date, employee: await createEmployee(company) });

    const response = await sendRequest({ ...getShiftTarget(shift), type: 'excused' });

    expect(response.body.errors).toMatchObject({ shiftId: { code: 'NOT_FOUND' } });
  });
});

describe('the 15 days to request a correction of January 11', () => {
  it.each([
    ['2027-01-26T23:59:00-06:00', undefined],
    ['2027-01-27T00:00:00-06:00', 'CORRECTION_DEADLINE_PASSED'],
  ])('give at %s the error %s', async (instant, expectedCode) => {
    const { excuse, sendRequest } = await createAbsence();
    testServer.clock.setTime(instant);

    expect((await sendRequest(excuse)).body.code).toBe(expectedCode);
  });

  it('start on January 12 for a night shift', async () => {
    const { addShift, getDayRecord } = await createCorrectionFixture();
    await addShift({ date, start: '22:00', end: '05:00' });

    expect((await getDayRecord(date)).correctionDeadline).toBe('2027-01-27');
  });

  it('start again with a later adjustment', async () => {
    const { company, shift, getDayRecord } = await createAbsence();
    testServer.clock.setTime('2027-02-01T12:00:00-06:00');

    await markShiftExcused(company, shift);

    expect((await getDayRecord(date)).correctionDeadline).toBe('2027-02-16');
  });
});

describe('POST /correction-requests/{id}/cancel', () => {
  it('keeps the request in the record, and allows another', async () => {
    const { client, excuse, addRequest, getDayRecord } = await createAbsence();
    const { id } = await addRequest(excuse);

    await client.post(`/correction-requests/${id}/cancel`);
    await addRequest(excuse);

    expect((await getDayRecord(date)).correctionRequests).toMatchObject([
      { status: 'cancelled' },
      { status: 'requested' },
    ]);
  });

  it('returns 409 after the decision', async () => {
    const { client, excuse, addRequest, sendApproval } = await createAbsence();
    const request = await addRequest(excuse);
    await sendApproval(request);

    const response = await client.post(`/correction-requests/${request.id}/cancel`);

    expect(response).toMatchObject({ status: 409, body: { code: 'INVALID_TRANSITION' } });
  });
});
