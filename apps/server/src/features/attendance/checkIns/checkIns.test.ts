import { randomUUID } from 'node:crypto';
import { offsetNorth } from '@workforce/domain/projects/geofence';
import { describe, expect, it } from 'vitest';
import { createAttendanceFixture, sendCheckIn } from '../../../../test/factories/attendance';
import { createLinkedEmployee } from '../../../../test/factories/employees';
import { createPlant } from '../../../../test/factories/plants';
import { DEFAULT_TEST_TIME as at } from '../../../../test/testServer';

describe('the position of a check-in', () => {
  it('is accepted at the radius with an accuracy of 100 m, on a day with no shift', async () => {
    const { client, plant, employee } = await createAttendanceFixture();

    const response = await sendCheckIn(client, plant, {
      at,
      ...offsetNorth(plant, 200),
      accuracyM: 100,
    });

    expect(response).toMatchObject({
      status: 201,
      body: { employeeId: employee.id, at, distanceM: 200, shiftId: null },
    });
  });

  it.each([
    [201, 10, 'OUTSIDE_GEOFENCE'],
    [0, 100.5, 'LOW_ACCURACY'],
  ])('is rejected %i m away with an accuracy of %d m', async (distanceM, accuracyM, code) => {
    const { client, plant, listItems } = await createAttendanceFixture();
    const position = { ...offsetNorth(plant, distanceM), accuracyM };

    const response = await sendCheckIn(client, plant, { at, ...position, distanceM: 0 });

    expect(response).toMatchObject({ status: 409, body: { code } });
    expect(await listItems('/check-ins')).toEqual([]);
  });

  it("is measured from the shift's plant, whichever plant the phone names", async () => {
    const { company, client, plant: plantA, addShift } = await createAttendanceFixture();
    const plantB = await createPlant(company, offsetNorth(plantA, 5000));
    await addShift({ plant: plantB, date: '2027-01-12' });

    const responseAtA = await sendCheckIn(client, plantA, { at });
    const responseAtB = await sendCheckIn(client, plantB, { at, plantId: plantA.id });

    expect(responseAtA.body).toMatchObject({ parameters: { distanceM: 5000 } });
    expect(responseAtB.body).toMatchObject({ plantId: plantB.id, distanceM: 0 });
  });

  it("is rejected at plantId for another company's plant", async () => {
    const { client } = await createAttendanceFixture();
    const { plant } = await createAttendanceFixture();

    const response = await sendCheckIn(client, plant, { at });

    expect(response.body.errors).toMatchObject({ plantId: { code: 'NOT_FOUND' } });
  });
});

describe('the time of a check-in, at 18:00 UTC', () => {
  it.each([
    ['online, 42 minutes behind', '17:18', '17:18', '18:00', true],
    ['queued for an hour, 42 minutes behind', '16:18', '17:18', '17:00', true],
    ['online, 30 minutes ahead', '18:30', '18:30', '18:00', true],
    ['online, 2 minutes behind', '17:58', '17:58', '17:58', false],
  ])('from a phone that is %s', async (_, deviceTime, sentTime, expectedTime, isClockCorrected) => {
    const { addCheckIn } = await createAttendanceFixture();
    const deviceAt = `2027-01-12T${deviceTime}:00.000Z`;

    const checkIn = await addCheckIn({ at: deviceAt, sentAt: `2027-01-12T${sentTime}:00Z` });

    expect(checkIn).toMatchObject({
      at: `2027-01-12T${expectedTime}:00.000Z`,
      deviceAt: isClockCorrected ? deviceAt : null,
      isClockCorrected,
    });
  });

  it.each([
    ['2027-01-12T18:02:01Z', 'TIME_IN_FUTURE'],
    ['2025-01-12T18:00:00Z', 'CHECK_IN_EXPIRED'],
    ['0000-01-01T00:00:00Z', 'DATE_OUT_OF_RANGE'],
    ['noon', 'INVALID_VALUE'],
  ])('rejects %s with %s', async (invalidAt, code) => {
    const { client, plant } = await createAttendanceFixture();

    const response = await sendCheckIn(client, plant, { at: invalidAt });

    expect(response).toMatchObject({ status: 422, body: { errors: { at: { code } } } });
  });
});

describe('a repeated id', () => {
  it('stores one check-in for concurrent requests, and returns it to each', async () => {
    const { addCheckIn, listItems } = await createAttendanceFixture();
    const fields = { id: randomUUID(), at };

    const [first, ...repeats] = await Promise.all([fields, fields, fields].map(addCheckIn));

    expect(repeats).toEqual([first, first]);
    expect(await listItems('/check-ins')).toHaveLength(1);
  });

  it('returns the first result after the geofence has moved', async () => {
    const { company, plant, addCheckIn } = await createAttendanceFixture();
    const checkIn = await addCheckIn({ at });
    await company.owner.patch(`/plants/${plant.id}`, offsetNorth(plant, 5000));

    expect(await addCheckIn({ id: checkIn.id, at })).toEqual(checkIn);
  });

  it("does not return a colleague's check-in", async () => {
    const { company, plant, addCheckIn } = await createAttendanceFixture();
    const { id } = await addCheckIn({ at });
    const colleague = await createLinkedEmployee(company);

    const response = await sendCheckIn(colleague.client, plant, { id, at });

    expect(response).toMatchObject({ status: 409, body: { code: 'DUPLICATE' } });
  });
});

describe('the caller of a check-in', () => {
  it('must be linked to an employee', async () => {
    const { company, plant } = await createAttendanceFixture();

    expect(await sendCheckIn(company.owner, plant, { at })).toMatchObject({ status: 403 });
  });
});
