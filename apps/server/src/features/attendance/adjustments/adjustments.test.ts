import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  adjustShift,
  createAttendanceFixture,
  markShiftExcused,
  markShiftWorked,
} from '../../../../test/factories/attendance';
import { testServer } from '../../../../test/testServer';

describe('POST /shifts/{id}/adjustments', () => {
  it('records its author and reason, and resolves the absence', async () => {
    const { company, addShift, listItems } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-10', start: '22:00', end: '05:00' });

    const adjustment = await markShiftWorked(company, shift);

    expect(adjustment).toMatchObject({
      authorName: 'Olivia Dueñas',
      reason: 'Ajuste',
      checkInAt: shift.startsAt,
      checkOutAt: shift.endsAt,
    });
    expect(await listItems('/alerts')).toMatchObject([{ type: 'absent', status: 'resolved' }]);
  });

  it("overrides the check-in, and keeps it and the employee's own check-out", async () => {
    const { company, addShift, addCheckIn, getShift, listItems } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-11' });
    const checkIn = await addCheckIn({ at: '2027-01-11T07:00:00-06:00' });
    const checkOut = await addCheckIn({ kind: 'out', at: '2027-01-11T14:10:00-06:00' });

    await adjustShift(company, shift, { type: 'worked', checkInTime: '06:00' });

    expect(await getShift(shift)).toMatchObject({
      status: 'present',
      checkInAt: shift.startsAt,
      checkOutAt: checkOut.at,
    });
    expect(await listItems(`/check-ins?shiftId=${shift.id}`)).toMatchObject([checkOut, checkIn]);
  });

  it('applies the latest adjustment, and keeps the earlier one', async () => {
    const { company, addShift, getShift, listItems } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-11' });
    await markShiftExcused(company, shift);

    await adjustShift(company, shift, { type: 'absent' });

    expect(await getShift(shift)).toMatchObject({ status: 'absent' });
    expect(await listItems(`/shifts/${shift.id}/adjustments`)).toMatchObject([
      { type: 'absent' },
      { type: 'excused' },
    ]);
  });

  it('with type absent voids the earlier check-ins, but not a later one', async () => {
    const { company, addShift, addCheckIn, getShift } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-12' });
    await addCheckIn({ at: shift.startsAt });

    await adjustShift(company, shift, { type: 'absent' });
    testServer.clock.setTime('2027-01-12T12:05:00-06:00');
    const laterCheckIn = await addCheckIn({ at: '2027-01-12T12:05:00-06:00' });

    expect(await getShift(shift)).toMatchObject({ status: 'late', checkInAt: laterCheckIn.at });
  });

  it('with type absent is not undone by a backdated upload', async () => {
    const { company, addShift, addCheckIn, getShift } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-11' });
    await adjustShift(company, shift, { type: 'absent' });

    testServer.clock.setTime('2027-01-12T12:05:00-06:00');
    await addCheckIn({ at: shift.startsAt });

    expect(await getShift(shift)).toMatchObject({ status: 'absent' });
  });

  it('returns the first result when the id repeats', async () => {
    const { company, addShift } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-11' });
    const id = randomUUID();
    const firstResponse = await adjustShift(company, shift, { id, type: 'excused' });

    const response = await adjustShift(company, shift, { id, type: 'absent' });

    expect(response.body).toEqual(firstResponse.body);
  });

  it.each([
    [{ checkInTime: '06:00', reason: '' }, 'reason', 'REQUIRED'],
    [{}, 'checkInTime', 'REQUIRED'],
    [{ checkInTime: '14:00' }, 'checkInTime', 'AFTER_SHIFT_END'],
    [{ checkInTime: '06:00', checkOutTime: '14:00' }, 'checkOutTime', 'TIME_IN_FUTURE'],
  ])('rejects %j at 12:00 at %s', async (fields, field, code) => {
    const { company, addShift } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-12' });

    const response = await adjustShift(company, shift, { type: 'worked', ...fields });

    expect(response).toMatchObject({ status: 422, body: { errors: { [field]: { code } } } });
  });
});
