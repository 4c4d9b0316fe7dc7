import { expect, it } from 'vitest';
import {
  createAttendanceFixture,
  createShift,
  markShiftExcused,
} from '../../../../test/factories/attendance';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createEmployee } from '../../../../test/factories/employees';
import {
  registerPhone,
  runJob,
  saveNotificationSettings,
} from '../../../../test/factories/notifications';
import { createPlant } from '../../../../test/factories/plants';
import { testServer } from '../../../../test/testServer';
import { sendNotificationsJob } from '../jobs';

const DATE = '2027-01-13';

/** `time` is in Mexico City. */
function setLocalTime(time) {
  testServer.clock.setTime(`${DATE}T${time}:00-06:00`);
}

async function runJobAt(time) {
  setLocalTime(time);
  await runJob(sendNotificationsJob);
}

/** One employee has a shift from 06:00 to 14:00, unless `shiftFields` says otherwise. */
async function createFixture(shiftFields = {}, plantFields = {}) {
  const fixture = await createAttendanceFixture(plantFields);
  const { company, plant } = fixture;
  await fixture.addShift({ date: DATE, ...shiftFields });
  const supervisor = await createMember(company, { attendance: 'write' });
  const phone = await registerPhone(supervisor);
  return {
    ...fixture,
    supervisor,
    listSummaries: () => phone.listMessages('shiftSummary'),
    addColleague: async (fields = {}) =>
      createShift(company, {
        employee: await createEmployee(company),
        plant,
        date: DATE,
        ...fields,
      }),
  };
}

it('has the hours and the counts, and no name', async () => {
  const { company, plant, supervisor, addColleague, addCheckIn, listSummaries } =
    await createFixture();
  await addColleague();
  await addColleague();
  const excusedShift = await addColleague();
  setLocalTime('06:05');
  await addCheckIn({ at: `${DATE}T11:55:00Z` });
  await markShiftExcused(company, excusedShift);

  await runJobAt('06:15');

  expect(listSummaries().map(({ title, body, data }) => ({ title, body, data }))).toEqual([
    {
      title: 'Turno 06:00–14:00',
      body: '2 de 4 sin llegar',
      data: {
        kind: 'shiftSummary',
        userId: supervisor.account.user.id,
        companyId: company.id,
        plantId: plant.id,
        date: DATE,
        start: '06:00',
        end: '14:00',
        scheduledCount: 4,
        presentCount: 1,
        missingCount: 2,
      },
    },
  ]);
});

it('says so when nobody is missing', async () => {
  const { addCheckIn, listSummaries } = await createFixture();
  setLocalTime('06:05');
  await addCheckIn({ at: `${DATE}T11:55:00Z` });

  await runJobAt('06:15');

  expect(listSummaries()).toMatchObject([{ body: 'Nadie por llegar: 1 de 1 presentes' }]);
});

it.each([
  ['06:14', 0],
  ['06:15', 1],
  ['06:59', 1],
  ['07:00', 0],
])('a first run at %s sends %i', async (time, expectedCount) => {
  const { listSummaries } = await createFixture();

  await runJobAt(time);

  expect(listSummaries()).toHaveLength(expectedCount);
});

it('is sent once by concurrent and later runs', async () => {
  const { listSummaries } = await createFixture();

  await Promise.all([runJobAt('06:15'), runJobAt('06:15')]);
  await runJobAt('06:16');

  expect(listSummaries()).toHaveLength(1);
});

it('is separate for each plant and hours', async () => {
  const { company, addColleague, listSummaries } = await createFixture();
  await addColleague({ end: '18:00' });
  await addColleague({ plant: await createPlant(company, { name: 'Planta Sur' }) });

  await runJobAt('06:15');

  expect(listSummaries().map(({ body }) => body)).toEqual(Array(3).fill('1 de 1 sin llegar'));
});

it("follows the plant's time zone, also when the UTC date differs", async () => {
  const { listSummaries } = await createFixture(
    { start: '21:00', end: '05:00' },
    { timeZone: 'America/Tijuana' },
  );

  // Tijuana is two hours behind Mexico City in January.
  await runJobAt('23:15');

  expect(listSummaries()).toMatchObject([{ title: 'Turno 21:00–05:00', data: { date: DATE } }]);
});

it('goes only to members of the company with attendance: write or more', async () => {
  const { company, client } = await createFixture();
  const reader = await createMember(company, { attendance: 'read' });
  const phones = [];
  for (const member of [company.owner, reader, client, (await createTestCompany()).owner]) {
    phones.push(await registerPhone(member));
  }

  await runJobAt('06:15');

  expect(phones.map((phone) => phone.listMessages('shiftSummary').length)).toEqual([1, 0, 0, 0]);
});

it('covers only the plants that the supervisor chose', async () => {
  const { company, supervisor, addColleague, listSummaries } = await createFixture();
  const plant = await createPlant(company, { name: 'Planta Sur' });
  await addColleague({ plant });
  await saveNotificationSettings(supervisor, { plantIds: [plant.id] });

  await runJobAt('06:15');

  expect(listSummaries()).toMatchObject([{ data: { plantId: plant.id } }]);
});

it('is not sent to a user who switched it off', async () => {
  const { supervisor, listSummaries } = await createFixture();
  await saveNotificationSettings(supervisor, { disabledKinds: ['shiftSummary'] });

  await runJobAt('06:15');

  expect(listSummaries()).toEqual([]);
});
