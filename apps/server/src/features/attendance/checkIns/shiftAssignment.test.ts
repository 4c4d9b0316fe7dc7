import { findArrivalShift } from '@workforce/domain/attendance/nextCheckIn';
import { describe, expect, it } from 'vitest';
import { createAttendanceFixture } from '../../../../test/factories/attendance';
import { testServer } from '../../../../test/testServer';
import { generateAlertsJob } from '../alerts/jobs';

describe("a check-in's shift", () => {
  it('is the night shift for both 21:55 and 05:08, and no alert follows', async () => {
    const { addShift, addCheckIn, listItems } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-12', start: '22:00', end: '05:00' });
    await addShift({ date: '2027-01-13', start: '18:00', end: '02:00' });
    testServer.clock.setTime('2027-01-12T21:55:00-06:00');
    const checkIn = await addCheckIn({ at: '2027-01-12T21:55:00-06:00' });
    testServer.clock.setTime('2027-01-13T05:08:00-06:00');
    const checkOut = await addCheckIn({ kind: 'out', at: '2027-01-13T05:08:00-06:00' });

    testServer.clock.setTime('2027-01-13T12:00:00-06:00');
    await generateAlertsJob.run(testServer.services);

    expect([checkIn.shiftId, checkOut.shiftId]).toEqual([shift.id, shift.id]);
    expect(await listItems('/alerts')).toEqual([]);
  });

  it.each([
    ['in', '01:59', false],
    ['in', '02:00', true],
    ['in', '13:59', true],
    ['in', '14:00', false],
    ['out', '05:00', false],
    ['out', '23:00', true],
    ['out', '23:01', false],
  ])('is 06:00 to 14:00 for an %s at %s: %s', async (kind, time, isAssigned) => {
    const { addShift, addCheckIn } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-11' });

    const checkIn = await addCheckIn({ kind, at: `2027-01-11T${time}:00-06:00` });

    expect(checkIn.shiftId).toBe(isAssigned ? shift.id : null);
  });

  it('is the open one for an early check-out from the second of two adjacent shifts', async () => {
    const { addShift, addCheckIn } = await createAttendanceFixture();
    await addShift({ date: '2027-01-11' });
    const secondShift = await addShift({ date: '2027-01-11', start: '14:00', end: '22:00' });

    const checkIn = await addCheckIn({ at: '2027-01-11T13:55:00-06:00' });
    const checkOut = await addCheckIn({ kind: 'out', at: '2027-01-11T15:00:00-06:00' });

    expect([checkIn.shiftId, checkOut.shiftId]).toEqual([secondShift.id, secondShift.id]);
  });

  it('is the one in progress for a late arrival, although the next start is nearer', async () => {
    const { addShift, addCheckIn } = await createAttendanceFixture();
    const firstShift = await addShift({ date: '2027-01-11' });
    await addShift({ date: '2027-01-11', start: '14:00', end: '22:00' });

    const checkIn = await addCheckIn({ at: '2027-01-11T10:30:00-06:00' });

    expect(checkIn.shiftId).toBe(firstShift.id);
  });

  it('is null for the check-out of an unscheduled visit after a shift', async () => {
    const { addShift, addCheckIn } = await createAttendanceFixture();
    await addShift({ date: '2027-01-11' });
    await addCheckIn({ at: '2027-01-11T19:00:00-06:00' });

    const checkOut = await addCheckIn({ kind: 'out', at: '2027-01-11T21:00:00-06:00' });

    expect(checkOut.shiftId).toBeNull();
  });

  it('is the one that the phone expects offline, at every hour of a day with three shifts', async () => {
    const { addShift, addCheckIn } = await createAttendanceFixture();
    const shifts = [
      await addShift({ date: '2027-01-10', start: '06:00', end: '12:00' }),
      await addShift({ date: '2027-01-10', start: '12:00', end: '15:00' }),
      await addShift({ date: '2027-01-10', start: '22:00', end: '05:00' }),
    ];

    for (let hour = 6; hour < 6 + 24; hour++) {
      const timeMs = Date.UTC(2027, 0, 10, hour);
      const { shiftId } = await addCheckIn({ at: new Date(timeMs).toISOString() });

      expect(shiftId).toBe(findArrivalShift(shifts, timeMs)?.id ?? null);
    }
  });

  it('can be one that is saved later, which then raises no alert', async () => {
    const { addShift, addCheckIn, listItems } = await createAttendanceFixture();
    const checkIn = await addCheckIn({ at: '2027-01-11T05:55:00-06:00' });
    const checkOut = await addCheckIn({ kind: 'out', at: '2027-01-11T14:05:00-06:00' });

    const shift = await addShift({ date: '2027-01-11' });

    expect(shift).toMatchObject({ checkInAt: checkIn.at, checkOutAt: checkOut.at });
    expect(await listItems('/alerts')).toEqual([]);
  });

  it('can be one that is saved concurrently', async () => {
    const { addShift, addCheckIn, listItems } = await createAttendanceFixture();
    const dates = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08'];

    for (const date of dates) {
      await Promise.all([addShift({ date }), addCheckIn({ at: `${date}T06:00:00-06:00` })]);
    }

    expect(await listItems('/shifts?status=present')).toHaveLength(dates.length);
  });

  it('becomes null when the shift is moved away from it', async () => {
    const { company, addShift, addCheckIn, listItems } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-11' });
    const { id } = await addCheckIn({ at: shift.startsAt });

    await company.owner.patch(`/shifts/${shift.id}`, { start: '14:00', end: '22:00' });

    expect(await listItems('/check-ins')).toMatchObject([{ id, shiftId: null }]);
    expect(await listItems('/alerts?status=open')).toMatchObject([{ type: 'absent' }]);
  });
});
