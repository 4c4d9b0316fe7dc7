import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createAttendanceFixture } from '../../../../test/factories/attendance';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createPlant } from '../../../../test/factories/plants';
import { DEFAULT_TEST_TIME } from '../../../../test/testServer';

function sendReviews(client, checkIns, isAccepted, reason = 'La vi en la línea') {
  const checkInIds = checkIns.map(({ id }) => id);
  return client.post('/check-in-reviews', { checkInIds, isAccepted, reason });
}

/** Today's shift has one check-in, with a mock location. */
async function createMockFixture() {
  const fixture = await createAttendanceFixture();
  const shift = await fixture.addShift({ date: '2027-01-12' });
  const checkIn = await fixture.addCheckIn({ at: shift.startsAt, isMocked: true });
  return { ...fixture, shift, checkIn };
}

describe('GET /flagged-check-ins', () => {
  it('lists each kind of flag, and whether it counts meanwhile', async () => {
    const { employee, addCheckIn, listItems } = await createAttendanceFixture();
    await addCheckIn({ at: '2027-01-12T17:18:00Z', sentAt: '2027-01-12T17:18:00Z' });
    await addCheckIn({ at: '2027-01-12T12:00:00Z', isMocked: true });
    await addCheckIn({ at: '2027-01-11T18:00:00Z' });
    await addCheckIn({ at: '2027-01-11T17:59:00Z' });

    expect(await listItems('/flagged-check-ins')).toMatchObject([
      { employeeName: employee.name, isClockCorrected: true, isCounted: true },
      { isMocked: true, isCounted: false },
      { at: '2027-01-11T17:59:00.000Z', isCounted: true },
    ]);
  });

  it('moves a reviewed check-in to the decided list', async () => {
    const { company, checkIn, listItems } = await createMockFixture();

    await sendReviews(company.owner, [checkIn], false);

    expect(await listItems('/flagged-check-ins')).toEqual([]);
    expect(await listItems('/flagged-check-ins?status=decided')).toMatchObject([checkIn]);
  });

  it('filters by plant', async () => {
    const { company, plant, listItems } = await createMockFixture();
    const otherPlant = await createPlant(company, { name: 'Planta Sur' });

    expect(await listItems(`/flagged-check-ins?plantId=${plant.id}`)).toHaveLength(1);
    expect(await listItems(`/flagged-check-ins?plantId=${otherPlant.id}`)).toEqual([]);
  });
});

describe('POST /check-in-reviews', () => {
  it('stops counting rejected check-ins, and raises the absence', async () => {
    const { company, addShift, addCheckIn, getShift, listItems } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-08' });
    const checkIn = await addCheckIn({ at: shift.startsAt });
    const checkOut = await addCheckIn({ kind: 'out', at: shift.endsAt });

    const response = await sendReviews(company.owner, [checkIn, checkOut], false);

    expect(response).toMatchObject({ status: 201, body: { createdCount: 2 } });
    expect(await getShift(shift)).toMatchObject({ status: 'absent', checkOutAt: null });
    expect(await listItems('/alerts?status=open')).toMatchObject([{ type: 'absent' }]);
  });

  it('saves a concurrent repeat once', async () => {
    const { company, checkIn, listItems } = await createMockFixture();

    await Promise.all([1, 2, 3].map(() => sendReviews(company.owner, [checkIn, checkIn], true)));

    expect((await listItems('/check-ins'))[0].reviews).toHaveLength(1);
  });

  it('shows the employee each review beside the unchanged check-in', async () => {
    const { company, client, checkIn } = await createMockFixture();
    await sendReviews(company.owner, [checkIn], true, 'La vi');

    await sendReviews(company.owner, [checkIn], false, 'Era su hermana');

    const author = { authorName: 'Olivia Dueñas', createdAt: DEFAULT_TEST_TIME };
    const reviews = [
      { ...author, isAccepted: false, reason: 'Era su hermana' },
      { ...author, isAccepted: true, reason: 'La vi' },
    ];
    expect((await getBody(client.get('/check-ins'))).items).toMatchObject([
      { ...checkIn, isCounted: false, reviews },
    ]);
  });

  it('saves nothing if one check-in is not flagged', async () => {
    const { company, checkIn, addCheckIn, listItems } = await createMockFixture();
    const checkOut = await addCheckIn({ kind: 'out', at: DEFAULT_TEST_TIME });

    const response = await sendReviews(company.owner, [checkIn, checkOut], true);

    expect(response).toMatchObject({ status: 409, body: { code: 'CHECK_IN_NOT_REVIEWABLE' } });
    expect(await listItems('/flagged-check-ins')).toHaveLength(1);
  });

  it.each([
    [1, ' ', 'reason', 'REQUIRED'],
    [501, 'Sí', 'checkInIds', 'TOO_MANY'],
  ])('returns 422 for %i check-ins with reason %j', async (count, reason, field, code) => {
    const { company, checkIn } = await createMockFixture();

    const response = await sendReviews(company.owner, Array(count).fill(checkIn), true, reason);

    expect(response).toMatchObject({ status: 422, body: { errors: { [field]: { code } } } });
  });

  it('returns 403 below attendance: write', async () => {
    const { company, checkIn } = await createMockFixture();
    const reader = await createMember(company, { attendance: 'read' });

    expect((await sendReviews(reader, [checkIn], true)).status).toBe(403);
  });

  it("returns 409 for the supervisor's own check-in", async () => {
    const { company, client, checkIn } = await createMockFixture();
    const accessLevels = { attendance: 'write' };
    await company.owner.patch(`/members/${client.account.user.id}`, { accessLevels });

    const response = await sendReviews(client, [checkIn], true);

    expect(response).toMatchObject({ status: 409, body: { code: 'OWN_RECORD' } });
  });

  it("returns 404 for another company's check-in", async () => {
    const { checkIn } = await createMockFixture();
    const otherCompany = await createTestCompany();

    expect((await sendReviews(otherCompany.owner, [checkIn], true)).status).toBe(404);
  });
});

describe('POST /check-ins/{id}/accept', () => {
  it('makes a stored mock-location check-in count', async () => {
    const { company, shift, checkIn, getShift, listItems } = await createMockFixture();
    expect(await getShift(shift)).toMatchObject({ status: 'missing', checkInAt: null });

    await company.owner.post(`/check-ins/${checkIn.id}/accept`, { reason: 'La vi en la línea' });

    expect(await getShift(shift)).toMatchObject({ status: 'present', checkInAt: checkIn.at });
    expect(await listItems('/alerts?status=open')).toEqual([]);
  });

  it('returns the first result for a repeat', async () => {
    const { company, checkIn } = await createMockFixture();
    const path = `/check-ins/${checkIn.id}/accept`;
    const firstReview = await getBody(company.owner.post(path, { reason: 'Sí' }));

    expect(await getBody(company.owner.post(path, { reason: 'Otra vez' }))).toEqual(firstReview);
  });
});
