import { expect, it } from 'vitest';
import { createClockFile, createClockFixture } from '../../../../test/factories/timeClocks';
import { queryAsSystem } from '../../../../test/sql';
import { testServer } from '../../../../test/testServer';
import { verifyAccessToken } from '../../auth/accessTokens';
import { importClockFile } from './service';

const BLOCKED_SESSIONS_STATEMENT = `select pid from pg_stat_activity
  where datname = current_database() and pg_blocking_pids(pid) <> '{}'`;

it('accepts a check-in while a new shift waits for an import', async () => {
  const { company, plant, employee, addShift, addCheckIn } = await createClockFixture();
  const { services } = testServer;
  const caller = {
    ...verifyAccessToken(services, company.owner.account.accessToken),
    companyId: company.id,
  };
  const file = Buffer.from(createClockFile(employee.employeeNumber, ['2027-01-11 06:00']));

  const { checkIn, pendingShift } = await services.transactions.runAsMember(
    caller,
    async (context) => {
      await importClockFile(context, file, { plantId: plant.id, dryRun: false });
      const pendingShift = addShift({ date: '2027-01-20' });
      await expect
        .poll(() => queryAsSystem(BLOCKED_SESSIONS_STATEMENT), { timeout: 10_000 })
        .not.toEqual([]);
      return { pendingShift, checkIn: await addCheckIn({ at: '2027-01-12T11:59:00-06:00' }) };
    },
  );
  await pendingShift;

  expect(checkIn.kind).toBe('in');
});
