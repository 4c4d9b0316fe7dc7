import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { getBody } from '../../../../test/client';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createPayroll, sendPeriodAction } from '../../../../test/factories/payroll';
import { queryAsSystem } from '../../../../test/sql';
import { testServer } from '../../../../test/testServer';

function requestProgress(client, period) {
  return client.get(`/payroll-periods/${period.id}/progress`);
}

async function fetchProgress(company, period) {
  return (await getBody(requestProgress(company.owner, period))).progress;
}

/** Blocks `action` at `table` until it shows progress, and returns that once the action has ended. */
async function observeProgress({ company, period }, action, table) {
  const { pendingResponse, progress } = await testServer.services.transactions.runAsSystem(
    async ({ db }) => {
      await sql`lock table ${sql.table(table)}`.execute(db);
      return {
        pendingResponse: sendPeriodAction(company.owner, period, action),
        progress: await vi.waitUntil(() => fetchProgress(company, period), { timeout: 20_000 }),
      };
    },
  );
  await getBody(pendingResponse);
  return progress;
}

it.each(['calculate', 'approve'])('shows no line as done while %s reads', async (action) => {
  const payroll = await createPayroll({ status: 'calculated' });

  const progress = await observeProgress(payroll, action, 'payroll_entries');

  expect(progress).toEqual({ doneCount: 0, totalCount: 1 });
});

it('is null once Calculate has ended', async () => {
  const payroll = await createPayroll();

  await observeProgress(payroll, 'calculate', 'payroll_entries');

  expect(await fetchProgress(payroll.company, payroll.period)).toBeNull();
});

it.each([
  ['1 second', { doneCount: 40, totalCount: 100 }],
  ['1 minute', null],
])('from a process that last wrote %s ago is %j', async (age, expectedProgress) => {
  const { company, period } = await createPayroll();
  await queryAsSystem(
    'insert into calculation_progress values ($1, 40, 100, now() - $2::interval)',
    [`${company.id} ${period.id}`, age],
  );

  expect(await fetchProgress(company, period)).toEqual(expectedProgress);
});

it('returns 403 without payroll: read', async () => {
  const { company, period } = await createPayroll();
  const member = await createMember(company, { attendance: 'approve' });

  expect((await requestProgress(member, period)).status).toBe(403);
});

it("returns 404 for another company's period", async () => {
  const { period } = await createPayroll();
  const { owner } = await createTestCompany();

  expect((await requestProgress(owner, period)).status).toBe(404);
});
