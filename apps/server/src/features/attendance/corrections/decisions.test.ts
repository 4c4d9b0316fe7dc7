import { describe, expect, it } from 'vitest';
import { adjustShift } from '../../../../test/factories/attendance';
import { createCorrectionFixture, getShiftTarget } from '../../../../test/factories/corrections';

const date = '2027-01-11';

/** A shift on January 11 from 06:00 to 14:00. */
async function createShiftFixture() {
  const fixture = await createCorrectionFixture();
  const shift = await fixture.addShift({ date });
  return {
    ...fixture,
    shift,
    addShiftRequest: (fields) => fixture.addRequest({ ...getShiftTarget(shift), ...fields }),
  };
}

describe('an approved correction of a shift', () => {
  it("is an adjustment in the approver's name that names the request", async () => {
    const { addShiftRequest, sendApproval, getDayRecord } = await createShiftFixture();
    const request = await addShiftRequest({ checkInTime: '06:00', checkOutTime: '14:00' });

    await sendApproval(request);

    expect(await getDayRecord(date)).toMatchObject({
      day: { status: 'worked', ordinaryMinutes: 8 * 60, incidents: ['adjusted'] },
      adjustments: [
        { correctionRequestId: request.id, authorName: 'Olivia Dueñas', reason: 'Olvidé checar' },
      ],
      correctionRequests: [{ status: 'approved', decidedByName: 'Olivia Dueñas' }],
    });
  });

  it('excuses an absence, and resolves its alert', async () => {
    const { addShiftRequest, sendApproval, getDayRecord, listItems } = await createShiftFixture();

    await sendApproval(await addShiftRequest({ type: 'excused' }));

    expect((await getDayRecord(date)).day.status).toBe('excused');
    expect(await listItems('/alerts?status=open')).toEqual([]);
  });

  it('keeps the check-in to the second when it changes only the check-out', async () => {
    const { shift, addCheckIn, addShiftRequest, sendApproval, getShift } =
      await createShiftFixture();
    const { at } = await addCheckIn({ at: `${date}T06:15:30.250-06:00` });

    await sendApproval(await addShiftRequest({ checkOutTime: '14:00' }));

    expect(await getShift(shift)).toMatchObject({
      status: 'late',
      checkInAt: at,
      checkOutAt: shift.endsAt,
    });
  });

  it('keeps the time away when it changes only the check-out', async () => {
    const { addCheckIn, addShiftRequest, sendApproval, getDayRecord } = await createShiftFixture();
    await addCheckIn({ at: `${date}T06:00:00-06:00` });
    await addCheckIn({ kind: 'out', at: `${date}T09:00:00-06:00` });
    await addCheckIn({ at: `${date}T12:00:00-06:00` });

    await sendApproval(await addShiftRequest({ checkOutTime: '14:00' }));

    expect((await getDayRecord(date)).day.ordinaryMinutes).toBe((8 - 3) * 60);
  });

  it("keeps a supervisor's check-out when it changes only the check-in", async () => {
    const { company, shift, addShiftRequest, sendApproval, getShift } = await createShiftFixture();
    await adjustShift(company, shift, {
      type: 'worked',
      checkInTime: '07:00',
      checkOutTime: '14:00',
    });

    await sendApproval(await addShiftRequest({ checkInTime: '06:00' }));

    expect(await getShift(shift)).toMatchObject({
      checkInAt: shift.startsAt,
      checkOutAt: shift.endsAt,
    });
  });
});

describe('an approved correction of Sunday January 10, a rest day', () => {
  const sunday = '2027-01-10';

  async function createRestDayFixture() {
    const fixture = await createCorrectionFixture();
    await fixture.addShift({ date: '2027-01-08' });
    return fixture;
  }

  it('adds the forgotten check-out, and leaves rest-day work that waits for approval', async () => {
    const { addCheckIn, addRequest, sendApproval, getDayRecord } = await createRestDayFixture();
    const checkIn = await addCheckIn({ at: `${sunday}T08:00:00-06:00` });

    await sendApproval(await addRequest({ date: sunday, checkOutTime: '13:00' }));

    expect(await getDayRecord(sunday)).toMatchObject({
      day: {
        isRestDay: true,
        incidents: ['adjusted'],
        proposal: { status: 'pending', minutes: 5 * 60 },
        periods: [{ shift: null, checkInAt: checkIn.at }],
      },
      checkIns: [{ id: checkIn.id }],
      adjustments: [{ shiftId: null, timeZone: 'America/Mexico_City' }],
    });
  });

  it('keeps the gap between two stays', async () => {
    const { addCheckIn, addRequest, sendApproval, getDayRecord } = await createRestDayFixture();
    await addCheckIn({ at: `${sunday}T08:00:00-06:00` });
    await addCheckIn({ kind: 'out', at: `${sunday}T10:00:00-06:00` });
    await addCheckIn({ at: `${sunday}T15:00:00-06:00` });

    await sendApproval(await addRequest({ date: sunday, checkOutTime: '18:00' }));

    expect((await getDayRecord(sunday)).day.proposal.minutes).toBe((2 + 3) * 60);
  });

  it('lists work without any check-in among the overtime proposals', async () => {
    const { plant, addRequest, sendApproval, listItems } = await createRestDayFixture();
    const times = { checkInTime: '20:00', checkOutTime: '02:00' };

    await sendApproval(await addRequest({ date: sunday, plantId: plant.id, ...times }));

    expect(await listItems('/overtime-proposals')).toMatchObject([{ date: sunday }]);
  });

  it('yields to a shift that is later scheduled over it', async () => {
    const { plant, addShift, addRequest, sendApproval, getDayRecord } =
      await createRestDayFixture();
    const times = { checkInTime: '08:00', checkOutTime: '12:00' };
    await sendApproval(await addRequest({ date: sunday, plantId: plant.id, ...times }));

    const shift = await addShift({ date: sunday });

    expect((await getDayRecord(sunday)).day.periods).toMatchObject([{ shift: { id: shift.id } }]);
  });
});

describe('a decision', () => {
  it('rejects with a reason that the employee reads, and adjusts nothing', async () => {
    const { company, addShiftRequest, getDayRecord } = await createShiftFixture();
    const { id } = await addShiftRequest({ type: 'excused' });

    await company.owner.post('/correction-requests/reject', { ids: [id], reason: 'Sin aviso' });

    expect(await getDayRecord(date)).toMatchObject({
      day: { status: 'absent' },
      adjustments: [],
      correctionRequests: [{ status: 'rejected', decisionReason: 'Sin aviso' }],
    });
  });

  it('approves requests with and without a shift at once', async () => {
    const { plant, addRequest, addShiftRequest, sendApproval } = await createShiftFixture();
    const times = { checkInTime: '08:00', checkOutTime: '12:00' };

    const response = await sendApproval(
      await addShiftRequest({ type: 'excused' }),
      await addRequest({ date: '2027-01-10', plantId: plant.id, ...times }),
    );

    expect(response.body).toEqual({ decidedCount: 2 });
  });

  it('writes one adjustment for concurrent approvals', async () => {
    const { addShiftRequest, sendApproval, getDayRecord } = await createShiftFixture();
    const request = await addShiftRequest({ type: 'excused' });

    const responses = await Promise.all([sendApproval(request), sendApproval(request)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await getDayRecord(date)).adjustments).toHaveLength(1);
  });

  it.each([
    ['has gained a check-in', ({ shift, addCheckIn }) => addCheckIn({ at: shift.startsAt })],
    ['was deleted', ({ company, shift }) => company.owner.delete(`/shifts/${shift.id}`)],
    [
      'was moved',
      ({ company, shift }) => company.owner.patch(`/shifts/${shift.id}`, { date: '2027-01-09' }),
    ],
  ])('approves none if the shift of one excuse %s', async (_, changeShift) => {
    const fixture = await createShiftFixture();
    const otherShift = await fixture.addShift({ date: '2027-01-07' });
    const requests = [
      await fixture.addRequest({ ...getShiftTarget(otherShift), type: 'excused' }),
      await fixture.addShiftRequest({ type: 'excused' }),
    ];
    await changeShift(fixture);

    const response = await fixture.sendApproval(...requests);

    expect(response).toMatchObject({ status: 409, body: { code: 'CORRECTION_OUTDATED' } });
    expect(await fixture.listItems('/correction-requests')).toHaveLength(2);
  });

  it('is made from a list that has the current record beside each request', async () => {
    const { shift, addCheckIn, addShiftRequest, listItems } = await createShiftFixture();
    await addShiftRequest({ checkInTime: '06:00' });

    const { at } = await addCheckIn({ at: `${date}T07:00:00-06:00` });

    expect(await listItems('/correction-requests')).toMatchObject([
      { checkInAt: shift.startsAt, record: { shift: { start: '06:00' }, checkInAt: at } },
    ]);
  });
});
