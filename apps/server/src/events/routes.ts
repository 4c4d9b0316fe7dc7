import { HEARTBEAT_INTERVAL_MS, UNAUTHORIZED_CLOSE_CODE } from '@workforce/domain/entities';
import type { WebSocket } from 'ws';
import { verifyAccessToken } from '../features/auth/accessTokens';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { startChangeListener } from './changeListener';
import {
  closeSessionSockets,
  loadSubscriber,
  notifySubscribers,
  RECONNECT_CLOSE_CODE,
  sendMessage,
  type Subscribers,
} from './subscribers';

const AUTHENTICATION_TIMEOUT_MS = 10_000;

/** The token is the first message, `{ "accessToken": … }`, because a URL ends up in proxy logs. */
function acceptSocket(socket: WebSocket, subscribers: Subscribers, services: Services): void {
  const authenticationTimer = setTimeout(
    () => socket.close(UNAUTHORIZED_CLOSE_CODE),
    AUTHENTICATION_TIMEOUT_MS,
  );

  socket.once('message', async (message) => {
    clearTimeout(authenticationTimer);
    try {
      const caller = verifyAccessToken(services, JSON.parse(String(message)).accessToken);
      const subscriber = await loadSubscriber(services.db, caller);
      if (socket.readyState !== socket.OPEN) return;
      subscribers.set(socket, subscriber);
      sendMessage(socket, { type: 'ready' });
    } catch {
      socket.close(UNAUTHORIZED_CLOSE_CODE);
    }
  });

  socket.once('close', () => {
    clearTimeout(authenticationTimer);
    subscribers.delete(socket);
  });
}

export async function registerEventRoutes(
  api: Api,
  services: Services,
  databaseUrl: string,
): Promise<void> {
  const { db, logger } = services;
  const subscribers: Subscribers = new Map();

  const stopListener = await startChangeListener({
    databaseUrl,
    logger,
    onChanges(changes) {
      notifySubscribers(db, subscribers, changes).catch((error) => logger.error(error));
    },
    onSessionEnd: (sessionId) => closeSessionSockets(subscribers, sessionId),
    // Events may have been missed.
    onConnect() {
      for (const socket of subscribers.keys()) socket.close(RECONNECT_CLOSE_CODE);
    },
  });

  const heartbeatTimer = setInterval(() => {
    for (const socket of subscribers.keys()) sendMessage(socket, { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);

  api.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await stopListener();
  });

  api.get('/events', { websocket: true, config: { access: 'public' } }, (socket) =>
    acceptSocket(socket, subscribers, services),
  );
}
