import { MIN_PROPOSAL_MINUTES } from '@workforce/domain/attendance/results/dayHours';
import { addMinutes } from '@workforce/domain/calendar';
import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { adjustShift, createShift } from '../../../../test/factories/attendance';
import { createEmployee } from '../../../../test/factories/employees';
import { createOvertimeFixture } from '../../../../test/factories/overtime';
import { createPlant } from '../../../../test/factories/plants';
import { testServer } from '../../../../test/testServer';

async function addAdjustedShift(company, plant, name, date) {
  const employee = await createEmployee(company, { name });
  const shift = await createShift(company, { employee, plant, date });
  await adjustShift(company, shift, {
    type: 'worked',
    checkInTime: '06:00',
    checkOutTime: '15:00',
  });
}

describe('GET /overtime-proposals', () => {
  it('lists a late check-out with its shift and minutes', async () => {
    const { employee, plant, addWorkedShift, listProposals } = await createOvertimeFixture();
    const shift = await addWorkedShift('2027-01-11', '15:30');

    expect(await listProposals()).toMatchObject([
      {
        employeeName: employee.name,
        plantName: plant.name,
        date: '2027-01-11',
        status: 'pending',
        minutes: 90,
        isRestDay: false,
        exceededMaximums: [],
        periods: [
          { shift: { id: shift.id, end: '14:00' }, checkOutAt: '2027-01-11T21:30:00.000Z' },
        ],
      },
    ]);
  });

  it.each([
    [MIN_PROPOSAL_MINUTES - 1, 0],
    [MIN_PROPOSAL_MINUTES, 1],
  ])('has, for a check-out %i minutes late, %i proposals', async (minutes, expectedCount) => {
    const { addWorkedShift, listProposals } = await createOvertimeFixture();
    await addWorkedShift('2027-01-11', addMinutes('14:00', minutes));

    expect(await listProposals()).toHaveLength(expectedCount);
  });

  it('adds up the short overruns of a split shift', async () => {
    const { addShift, addStay, listProposals } = await createOvertimeFixture();
    await addShift({ date: '2027-01-11', start: '06:00', end: '10:00' });
    await addShift({ date: '2027-01-11', start: '14:00', end: '18:00' });
    await addStay('2027-01-11', '06:00', '10:20');
    await addStay('2027-01-11', '14:00', '18:15');

    expect(await listProposals()).toMatchObject([{ minutes: 20 + 15 }]);
  });

  it.each([
    ['rest-day', '2027-01-02', { isRestDay: true, isHoliday: false }],
    ['holiday', '2027-01-01', { isHoliday: true }],
  ])('marks %s work without a shift', async (_, date, expectedFields) => {
    const { addShift, addStay, listProposals } = await createOvertimeFixture();
    await addShift({ date: '2026-12-28' });
    await addStay(date, '08:00', '12:00');

    expect(await listProposals()).toMatchObject([{ date, minutes: 240, ...expectedFields }]);
  });

  it('keeps a proposal of any age until it is decided', async () => {
    const { addWorkedShift, listProposals } = await createOvertimeFixture();
    await addWorkedShift('2027-01-11', '15:00');

    testServer.clock.setTime('2027-01-31T18:00:00Z');

    expect(await listProposals()).toHaveLength(1);
  });

  it('warns of a day over 12 hours', async () => {
    const { addWorkedShift, listProposals } = await createOvertimeFixture();
    await addWorkedShift('2027-01-04', '18:00');
    await addWorkedShift('2027-01-05', '18:01');

    expect(await listProposals()).toMatchObject([
      { date: '2027-01-05', exceededMaximums: ['overDailyMaximum'] },
      { date: '2027-01-04', exceededMaximums: [] },
    ]);
  });

  it("warns on each proposal of a week whose proposals pass 2027's 9 + 4 hours", async () => {
    const { addWorkedShift, listProposals } = await createOvertimeFixture();
    for (const day of [4, 5, 6, 7]) await addWorkedShift(`2027-01-0${day}`, '17:30');

    expect(await listProposals()).toMatchObject(
      Array(4).fill({ minutes: 210, exceededMaximums: ['overWeeklyMaximum'] }),
    );
  });

  it('pages by latest date, plant and name', async () => {
    const { company, plant } = await createOvertimeFixture();
    const southPlant = await createPlant(company, { name: 'Planta Sur' });
    await addAdjustedShift(company, plant, 'Ana', '2027-01-08');
    await addAdjustedShift(company, southPlant, 'Beto', '2027-01-11');
    await addAdjustedShift(company, plant, 'Dora', '2027-01-11');
    await addAdjustedShift(company, plant, 'Ciro', '2027-01-11');

    const first = await getBody(company.owner.get('/overtime-proposals?limit=2'));
    const second = await getBody(
      company.owner.get(`/overtime-proposals?cursor=${first.nextCursor}`),
    );

    const names = [...first.items, ...second.items].map(({ employeeName }) => employeeName);
    expect(names).toEqual(['Ciro', 'Dora', 'Beto', 'Ana']);
  });

  it('filters by plant and dates', async () => {
    const { company, plant, listProposals } = await createOvertimeFixture();
    await addAdjustedShift(company, plant, 'Ana', '2027-01-07');
    await addAdjustedShift(company, plant, 'Beto', '2027-01-08');
    await addAdjustedShift(company, plant, 'Ciro', '2027-01-09');
    await addAdjustedShift(
      company,
      await createPlant(company, { name: 'Sur' }),
      'Dora',
      '2027-01-08',
    );

    const query = `plantId=${plant.id}&startDate=2027-01-08&endDate=2027-01-08`;

    expect(await listProposals(query)).toMatchObject([{ employeeName: 'Beto' }]);
  });

  it('continues past a page of ordinary days without a shift', async () => {
    const { addStay, listProposals } = await createOvertimeFixture();
    await addStay('2027-01-04', '08:00', '17:00');
    await addStay('2027-01-05', '08:00', '16:00');

    expect(await listProposals('limit=1')).toMatchObject([{ date: '2027-01-04', minutes: 60 }]);
  });
});
