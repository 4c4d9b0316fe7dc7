import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createMember } from '../../../../test/factories/companies';
import { createEmployee } from '../../../../test/factories/employees';
import {
  createClockFile,
  createClockFixture,
  sendClockFile,
} from '../../../../test/factories/timeClocks';

const DATE = '2027-01-11';

it.each([{ times: ['05:55', '22:05'] }, { times: ['05:55', '14:01', '14:04', '22:05'] }])(
  'proposes the overtime of a doubled shift with the punches $times',
  async ({ times }) => {
    const { addShift, importTimes, listDays } = await createClockFixture();
    await addShift({ date: DATE });

    await importTimes(times.map((time) => `${DATE} ${time}`));

    // From 14:00 to 22:05.
    expect(await listDays(DATE)).toMatchObject([
      { ordinaryMinutes: 8 * 60, proposal: { minutes: 8 * 60 + 5 }, incidents: [] },
    ]);
  },
);

it("names the importer on a supervisor's own punches", async () => {
  const { company, plant, listItems } = await createClockFixture();
  const {
    id: employeeId,
    employeeNumber,
    name,
  } = await createEmployee(company, { name: 'Rosa Garza' });
  const client = await createMember(
    company,
    { attendance: 'write' },
    { employeeId, displayName: name },
  );

  await getBody(sendClockFile(client, plant, createClockFile(employeeNumber, [`${DATE} 06:00`])));

  expect(await listItems(`/check-ins?employeeId=${employeeId}`)).toMatchObject([
    { source: 'timeClock', recordedByName: name },
  ]);
});
