import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { getBody } from '../../../../test/client';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createImssCompany, createInsuredEmployee } from '../../../../test/factories/imss';
import { createPayroll, sendPeriodAction } from '../../../../test/factories/payroll';
import { queryAsSystem } from '../../../../test/sql';
import { testServer } from '../../../../test/testServer';

function requestProgress(client, period) {
  return client.get(`/payroll-periods/${period.id}/progress`);
}

async function fetchProgress(company, period) {
  return (await getBody(requestProgress(company.owner, period))).progress;
}

/** Blocks a request at `table` until it shows progress, and returns that once the request has ended. */
async function observeRequest(table, sendRequest, readProgress) {
  const { pendingResponse, progress } = await testServer.services.transactions.runAsSystem(
    async ({ db }) => {
      await sql`lock table ${sql.table(table)}`.execute(db);
      return {
        pendingResponse: sendRequest(),
        progress: await vi.waitUntil(readProgress, { timeout: 20_000 }),
      };
    },
  );
  await getBody(pendingResponse);
  return progress;
}

function observeProgress({ company, period }, action, table) {
  return observeRequest(
    table,
    () => sendPeriodAction(company.owner, period, action),
    () => fetchProgress(company, period),
  );
}

it.each(['calculate', 'approve'])('shows no line as done while %s reads', async (action) => {
  const payroll = await createPayroll({ status: 'calculated' });

  const progress = await observeProgress(payroll, action, 'payroll_entries');

  expect(progress).toEqual({ doneCount: 0, totalCount: 1 });
});

it('shows no employee as done while the SUA export reads', async () => {
  const company = await createImssCompany();
  await createInsuredEmployee(company);

  const progress = await observeRequest(
    'payroll_lines',
    () => company.owner.post('/exports/sua', { registrationId: company.id, month: '2027-01' }),
    async () => (await getBody(company.owner.get('/exports/sua/progress'))).progress,
  );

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
