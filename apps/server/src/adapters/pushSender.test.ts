import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { startExpoPushServer } from '../../test/expoPushServer';
import { createExpoPushSender } from './pushSender';

function createMessage(name, fields = {}) {
  return {
    token: `ExponentPushToken[${name}]`,
    title: 'Pagos por aprobar',
    body: 'Pendientes: 2',
    data: { kind: 'disbursementApprovals', userId: randomUUID(), pendingCount: 2 },
    expiresAt: new Date(1_800_000_000_000),
    ...fields,
  };
}

async function createFixture() {
  const expo = await startExpoPushServer();
  return { expo, sender: createExpoPushSender(expo.url, 'access-token') };
}

it("sends a message in Expo's format, with the access token", async () => {
  const { expo, sender } = await createFixture();
  const message = createMessage('a', { collapseKey: 'approvals' });

  await sender.sendMessages([message]);

  expect(expo.requests).toMatchObject([{ headers: { authorization: 'Bearer access-token' } }]);
  expect(expo.acceptedMessages).toEqual([
    {
      to: 'ExponentPushToken[a]',
      title: 'Pagos por aprobar',
      body: 'Pendientes: 2',
      data: message.data,
      expiration: 1_800_000_000,
      collapseId: 'approvals',
      tag: 'approvals',
      channelId: 'default',
      sound: 'default',
      priority: 'high',
    },
  ]);
});

it('returns the tickets in order, without the text of an error', async () => {
  const { expo, sender } = await createFixture();
  expo.ticketErrors['ExponentPushToken[b]'] = 'DeviceNotRegistered';
  expo.ticketErrors['ExponentPushToken[c]'] = 'MessageRateExceeded';

  expect(await sender.sendMessages(['a', 'b', 'c'].map((name) => createMessage(name)))).toEqual([
    { status: 'ok', id: expect.any(String) },
    { status: 'error', errorCode: 'DeviceNotRegistered', isRetryable: false },
    { status: 'error', errorCode: 'MessageRateExceeded', isRetryable: true },
  ]);
});

it('repeats a request that got a 429', async () => {
  const { expo, sender } = await createFixture();
  expo.nextResponses.push({ status: 429, body: { errors: [{ code: 'TOO_MANY_REQUESTS' }] } });

  expect(await sender.sendMessages([createMessage('a')])).toMatchObject([{ status: 'ok' }]);
});

it.each([
  ['HTTP_503', { status: 503, body: 'Service Unavailable' }],
  ['UNAUTHORIZED', { status: 401, body: { errors: [{ code: 'UNAUTHORIZED' }] } }],
  ['UND_ERR_SOCKET', { status: undefined }],
])('reports a request that failed with %s as retryable', async (errorCode, response) => {
  const { expo, sender } = await createFixture();
  expo.nextResponses.push(response);

  expect(await sender.sendMessages([createMessage('a')])).toEqual([
    { status: 'error', errorCode, isRetryable: true },
  ]);
});

it('sends each message once when a token belongs to another Expo project', async () => {
  const { expo, sender } = await createFixture();
  expo.projects['ExponentPushToken[c]'] = '@other/app';
  const messages = ['a', 'b', 'c', 'd', 'e'].map((name) => createMessage(name));

  await sender.sendMessages(messages);

  expect(expo.acceptedMessages.map(({ to }) => to)).toEqual(messages.map(({ token }) => token));
});

it('returns the receipts that exist', async () => {
  const { expo, sender } = await createFixture();
  expo.receiptErrors['ExponentPushToken[b]'] = 'DeviceNotRegistered';
  const [first, second] = await sender.sendMessages([createMessage('a'), createMessage('b')]);

  expect([...(await sender.getReceipts([first.id, second.id, randomUUID()]))]).toEqual([
    [first.id, { status: 'ok' }],
    [second.id, { status: 'error', errorCode: 'DeviceNotRegistered', isRetryable: false }],
  ]);
});
