// The clock starts on Tuesday 2027-01-12 at 12:00 in the plant, which is UTC−6.
import { expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { sendCheckIn } from '../../../test/factories/attendance';
import { sendTermination } from '../../../test/factories/employees';
import { createScheduleFixture } from '../../../test/factories/schedules';
import { createClockFile, createClockFixture } from '../../../test/factories/timeClocks';
import { queryAsSystem } from '../../../test/sql';
import { testServer } from '../../../test/testServer';
import { verifyAccessToken } from '../auth/accessTokens';
import { generateAlertsJob } from './alerts/jobs';
import { lockLeaves } from './leaves/repository';
import { lockSchedule } from './shifts/repository';
import { lockClockImports } from './timeClocks/repository';
import { importClockFile } from './timeClocks/service';

const { services } = testServer;

async function runAsOwner(company, work) {
  // Renews the access token after a change of the clock.
  await getBody(company.owner.get('/plants'));
  const caller = verifyAccessToken(services, company.owner.account.accessToken);
  return services.transactions.runAsMember({ ...caller, companyId: company.id }, work);
}

function waitForRows(statement, parameters = []) {
  return expect
    .poll(() => queryAsSystem(statement, parameters), { timeout: 10_000 })
    .not.toEqual([]);
}

function waitForBlockedSession() {
  return waitForRows(`select pid from pg_stat_activity
    where datname = current_database() and pg_blocking_pids(pid) <> '{}'`);
}

/** Two companies, each with a shift whose `late` alert is due and not raised yet. */
async function createLateCompanies() {
  const fixtures = [await createClockFixture(), await createClockFixture()];
  for (const { addShift } of fixtures) await addShift({ date: '2027-01-12', start: '11:46' });
  testServer.clock.setTime('2027-01-12T12:02:00-06:00');
  return fixtures;
}

it("raises another company's alerts during an import of today's punches", async () => {
  const [{ company, plant, employee }, other] = await createLateCompanies();
  const file = Buffer.from(createClockFile(employee.employeeNumber, ['2027-01-12 11:45']));

  await runAsOwner(company, async (context) => {
    await importClockFile(context, file, { plantId: plant.id, dryRun: false });
    await generateAlertsJob.run(services);
  });

  expect(await other.listItems('/alerts')).toMatchObject([{ type: 'late', status: 'open' }]);
});

it('raises the alerts of a locked company in a later run, however much later', async () => {
  const { company, addShift, addCheckIn, listItems } = await createClockFixture();
  const shift = await addShift({ date: '2027-01-12' });
  await addCheckIn({ at: shift.startsAt });
  testServer.clock.setTime('2027-01-12T20:00:00-06:00');
  await runAsOwner(company, async (context) => {
    await lockSchedule(context);
    await generateAlertsJob.run(services);
  });

  await generateAlertsJob.run(services);

  expect(await listItems('/alerts?status=open')).toMatchObject([{ type: 'missingCheckout' }]);
});

it("generates another company's shifts while several runs wait for an import", async () => {
  const [fixture, other] = [await createScheduleFixture(), await createScheduleFixture()];
  const selectShifts = 'select id from shifts where company_id = $1';

  await runAsOwner(fixture.company, async (context) => {
    await lockClockImports(context);
    // More runs than the job runner has workers.
    for (let index = 0; index < 4; index += 1) await getBody(fixture.sendAssignment());
    await getBody(other.sendAssignment());
    await waitForRows(selectShifts, [other.company.id]);
  });

  await waitForRows(selectShifts, [fixture.company.id]);
});

it('rejects a write that an import keeps waiting, which frees its connection', async () => {
  const { company, plant, employee, sendFile } = await createClockFixture();
  const shift = { date: '2027-01-20', start: '06:00', end: '14:00' };

  const responses = await runAsOwner(company, async (context) => {
    await lockClockImports(context);
    return Promise.all([
      company.owner.post('/shifts', { ...shift, employeeId: employee.id, plantId: plant.id }),
      sendFile(createClockFile(employee.employeeNumber, ['2027-01-11 06:00'])),
    ]);
  });

  expect(responses).toMatchObject(
    Array(2).fill({ status: 409, body: { code: 'CLOCK_IMPORT_IN_PROGRESS' } }),
  );
});

it('tells a phone to retry while an import holds its alert', async () => {
  const { company, plant, employee, client, addShift } = await createClockFixture();
  await addShift({ date: '2027-01-12' });
  const file = Buffer.from(createClockFile(employee.employeeNumber, ['2027-01-12 05:55']));

  const response = await runAsOwner(company, async (context) => {
    await importClockFile(context, file, { plantId: plant.id, dryRun: false });
    return sendCheckIn(client, plant, { at: '2027-01-12T05:58:00-06:00' });
  });

  expect(response.body.code).toBe('CONCURRENT_UPDATE');
});

it('terminates an employee while a leave decision takes its locks', async () => {
  const { company, employee } = await createClockFixture();

  const { pendingResponse } = await runAsOwner(company, async (context) => {
    await lockLeaves(context);
    const pendingResponse = sendTermination(company.owner, employee, { date: '2027-01-12' });
    await waitForBlockedSession();
    await lockSchedule(context);
    return { pendingResponse };
  });

  expect((await pendingResponse).status).toBe(200);
});
