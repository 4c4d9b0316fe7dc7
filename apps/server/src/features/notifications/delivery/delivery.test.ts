// The jobs with the real adapter, against a local server.
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { anonymousClient, getBody } from '../../../../test/client';
import { startExpoPushServer } from '../../../../test/expoPushServer';
import { createSecondSession } from '../../../../test/factories/accounts';
import {
  advanceClock,
  createEmployeeWithPhone,
  registerPhone,
  runJob,
} from '../../../../test/factories/notifications';
import { createPeriod } from '../../../../test/factories/payroll';
import { queryAsSystem } from '../../../../test/sql';
import { testServer } from '../../../../test/testServer';
import { createExpoPushSender } from '../../../adapters/pushSender';
import { checkPushReceiptsJob, sendNotificationsJob } from '../jobs';

const OUTAGE_RESPONSE = { status: 503, body: 'Service Unavailable' };

let expo;

beforeEach(async () => {
  await queryAsSystem('truncate push_messages, push_tickets');
  expo = await startExpoPushServer();
  const { sendMessages, getReceipts } = createExpoPushSender(expo.url);
  vi.spyOn(testServer.pushSender, 'sendMessages').mockImplementation(sendMessages);
  vi.spyOn(testServer.pushSender, 'getReceipts').mockImplementation(getReceipts);
  vi.spyOn(testServer.services.logger, 'warn');
});

afterEach(() => vi.restoreAllMocks());

async function sendPayslips(company) {
  await createPeriod(company, { status: 'approved' });
  await runJob(sendNotificationsJob);
}

async function runJobAfter(job, duration) {
  advanceClock(duration);
  await runJob(job);
}

/** Gives one employee 250 phones. */
async function createLargeFixture() {
  const { company, client } = await createEmployeeWithPhone();
  await queryAsSystem(
    `with new_sessions as (
       insert into sessions (user_id, expires_at)
       select $1, '2030-01-01' from generate_series(1, 249) returning id
     )
     insert into push_registrations (token, session_id, language)
     select 'ExponentPushToken[' || id || ']', id, 'es' from new_sessions`,
    [client.account.user.id],
  );
  return company;
}

async function isRegistered({ token }) {
  return (
    (await queryAsSystem('select from push_registrations where token = $1', [token])).length > 0
  );
}

describe('sending', () => {
  it('uses chunks of 100', async () => {
    await sendPayslips(await createLargeFixture());

    expect(expo.requests.map(({ input }) => input.length)).toEqual(
      expect.arrayContaining([100, 100, 50]),
    );
  });

  it('retries a failed chunk, and not the one that went out', async () => {
    const company = await createLargeFixture();
    expo.nextResponses.push(undefined, OUTAGE_RESPONSE);

    await sendPayslips(company);
    await runJobAfter(sendNotificationsJob, { minutes: 1 });

    const tokens = expo.acceptedMessages.map(({ to }) => to);
    expect([tokens.length, new Set(tokens).size]).toEqual([250, 250]);
  });

  it('doubles the delay after each failure', async () => {
    const { company } = await createEmployeeWithPhone();
    expo.nextResponses.push(OUTAGE_RESPONSE, OUTAGE_RESPONSE);
    await sendPayslips(company);

    const requestCounts = [];
    for (const seconds of [44, 1, 89, 1]) {
      await runJobAfter(sendNotificationsJob, { seconds });
      requestCounts.push(expo.requests.length);
    }

    expect(requestCounts).toEqual([1, 2, 2, 3]);
  });

  it('drops a message that expired during an outage', async () => {
    const { company } = await createEmployeeWithPhone();
    expo.nextResponses.push(OUTAGE_RESPONSE);
    await sendPayslips(company);

    await runJobAfter(sendNotificationsJob, { hours: 24 });

    expect(expo.acceptedMessages).toEqual([]);
  });

  it('reads the access again before a retry', async () => {
    const { company, employee } = await createEmployeeWithPhone();
    expo.nextResponses.push(OUTAGE_RESPONSE);
    await sendPayslips(company);
    await queryAsSystem('update employees set user_id = null where id = $1', [employee.id]);

    await runJobAfter(sendNotificationsJob, { minutes: 1 });

    expect(expo.acceptedMessages).toEqual([]);
  });

  it('drops the queued message of a user who was removed from the company', async () => {
    const { company, client } = await createEmployeeWithPhone();
    expo.nextResponses.push(OUTAGE_RESPONSE);
    await sendPayslips(company);
    await getBody(company.owner.delete(`/members/${client.account.user.id}`));

    await runJobAfter(sendNotificationsJob, { minutes: 1 });

    expect(expo.acceptedMessages).toEqual([]);
  });

  it('lets the recipient sign out while Expo has not responded', async () => {
    const { company, client } = await createEmployeeWithPhone();
    const { refreshToken } = client.account;
    let status;
    vi.mocked(testServer.pushSender.sendMessages).mockImplementation(async () => {
      ({ status } = await anonymousClient.post('/auth/logout', { refreshToken }));
      return [{ status: 'ok', id: 'ticket' }];
    });

    await sendPayslips(company);

    expect(status).toBe(204);
  });

  it('removes a token whose ticket is DeviceNotRegistered', async () => {
    const { company, phone } = await createEmployeeWithPhone();
    expo.ticketErrors[phone.token] = 'DeviceNotRegistered';

    await sendPayslips(company);

    expect(await isRegistered(phone)).toBe(false);
  });

  it('logs another error without the token', async () => {
    const { company, phone } = await createEmployeeWithPhone();
    expo.ticketErrors[phone.token] = 'InvalidCredentials';

    await sendPayslips(company);

    expect(vi.mocked(testServer.services.logger.warn).mock.calls).toEqual([
      [{ errorCode: 'InvalidCredentials', messageCount: 1 }, 'push messages failed'],
    ]);
  });
});

describe('receipts', () => {
  async function createUninstalledPhone() {
    const fixture = await createEmployeeWithPhone();
    expo.receiptErrors[fixture.phone.token] = 'DeviceNotRegistered';
    await sendPayslips(fixture.company);
    return fixture;
  }

  it.each([
    [14, true],
    [15, false],
  ])('after %i minutes, leave an uninstalled phone registered: %s', async (minutes, expected) => {
    const { phone } = await createUninstalledPhone();

    await runJobAfter(checkPushReceiptsJob, { minutes });

    expect(await isRegistered(phone)).toBe(expected);
  });

  it('are requested again if they were not available', async () => {
    const { phone } = await createUninstalledPhone();
    expo.hasReceipts = false;
    await runJobAfter(checkPushReceiptsJob, { minutes: 15 });
    expo.hasReceipts = true;

    await runJobAfter(checkPushReceiptsJob, { minutes: 15 });

    expect(await isRegistered(phone)).toBe(false);
  });

  it('keep a token that a later session has registered', async () => {
    const { client, phone } = await createUninstalledPhone();
    await registerPhone(await createSecondSession(client.account), { token: phone.token });

    await runJobAfter(checkPushReceiptsJob, { minutes: 15 });

    expect(await isRegistered(phone)).toBe(true);
  });

  it('leave no ticket once read', async () => {
    await sendPayslips(await createLargeFixture());

    await runJobAfter(checkPushReceiptsJob, { minutes: 15 });

    expect(await queryAsSystem('select from push_tickets')).toEqual([]);
  });
});
