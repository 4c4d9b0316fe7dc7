// A local stand-in that responds as the documentation of Expo's push API describes.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { onTestFinished } from 'vitest';

function describeError(token, error) {
  return {
    status: 'error',
    message: `"${token}" failed`,
    details: { error, expoPushToken: token },
  };
}

function describeRequestError(status, code) {
  return { status, body: { errors: [{ code, message: code }] } };
}

/** Stops with the test. The test sets the errors and the projects, each by token. */
export async function startExpoPushServer() {
  const tokensByTicketId = new Map();
  const expo = {
    url: '',
    requests: [],
    acceptedMessages: [],
    /** Each request takes one first. `undefined` handles it normally. */
    nextResponses: [],
    ticketErrors: {},
    receiptErrors: {},
    projects: {},
    hasReceipts: true,
  };

  function createTicket(message) {
    if (expo.ticketErrors[message.to])
      return describeError(message.to, expo.ticketErrors[message.to]);
    const id = randomUUID();
    tokensByTicketId.set(id, message.to);
    expo.acceptedMessages.push(message);
    return { status: 'ok', id };
  }

  function handleSend(messages) {
    if (messages.length > 100) return describeRequestError(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    if (new Set(messages.map(({ to }) => expo.projects[to])).size > 1) {
      return describeRequestError(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    }
    return { status: 200, body: { data: messages.map(createTicket) } };
  }

  function handleGetReceipts({ ids }) {
    const availableIds = ids.filter((id) => expo.hasReceipts && tokensByTicketId.has(id));
    const entries = availableIds.map((id) => {
      const token = tokensByTicketId.get(id);
      const error = expo.receiptErrors[token];
      return [id, error ? describeError(token, error) : { status: 'ok' }];
    });
    return { status: 200, body: { data: Object.fromEntries(entries) } };
  }

  const handlers = {
    '/--/api/v2/push/send': handleSend,
    '/--/api/v2/push/getReceipts': handleGetReceipts,
  };
  const server = createServer(async (request, response) => {
    const { url: path, headers } = request;
    const isCompressed = headers['content-encoding'] === 'gzip';
    const input = await json(isCompressed ? request.pipe(createGunzip()) : request);
    expo.requests.push({ path, headers, input });

    const { status, body } = expo.nextResponses.shift() ?? handlers[path](input);
    if (!status) return response.destroy();
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  expo.url = `http://127.0.0.1:${server.address().port}`;
  return expo;
}
