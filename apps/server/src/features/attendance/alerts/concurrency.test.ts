import { describe, expect, it } from 'vitest';
import { createAttendanceFixture } from '../../../../test/factories/attendance';
import { queryAsSystem } from '../../../../test/sql';
import { testServer } from '../../../../test/testServer';
import { verifyAccessToken } from '../../auth/accessTokens';
import { recordCheckIn } from '../checkIns/service';
import { generateAlerts } from './repository';

const { transactions } = testServer.services;

async function createLateShift() {
  const fixture = await createAttendanceFixture();
  const shift = await fixture.addShift({ date: '2027-01-12', start: '11:46' });
  testServer.clock.setTime('2027-01-12T12:01:00-06:00');
  return { ...fixture, shift };
}

/** Starts `secondWork` while the transaction of `firstWork` is open, and commits once it blocks. */
async function interleaveTransactions(runTransaction, firstWork, secondWork) {
  const { secondResult } = await runTransaction(async (context) => {
    await firstWork(context);
    const secondResult = secondWork();
    const statement = `select pid from pg_stat_activity
      where datname = current_database() and pg_blocking_pids(pid) <> '{}'`;
    await expect.poll(() => queryAsSystem(statement), { timeout: 10_000 }).not.toEqual([]);
    return { secondResult };
  });
  await secondResult;
}

describe('a timely check-in that is concurrent with the alert job', () => {
  it('resolves the alert if the job commits first', async () => {
    const { shift, addCheckIn, listItems } = await createLateShift();

    await interleaveTransactions(transactions.runAsSystem, generateAlerts, () =>
      addCheckIn({ at: shift.startsAt }),
    );

    expect(await listItems('/alerts')).toMatchObject([{ type: 'late', status: 'resolved' }]);
  });

  it('leaves no open alert if the job runs before it commits', async () => {
    const { company, client, plant, shift, listItems } = await createLateShift();
    const caller = verifyAccessToken(testServer.services, client.account.accessToken);
    const { id: plantId, lat, lng } = plant;
    const checkIn = { plantId, lat, lng, accuracyM: 10, kind: 'in', at: shift.startsAt };

    await transactions.runAsMember({ ...caller, companyId: company.id }, async (context) => {
      await recordCheckIn(context, checkIn);
      await transactions.runAsSystem(generateAlerts);
    });

    expect(await listItems('/alerts?status=open')).toEqual([]);
  });
});
