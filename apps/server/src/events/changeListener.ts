import pg from 'pg';
import type { Logger } from 'pino';
import { CHANGE_CHANNEL, type CompanyChanges } from './changePublisher';

const RECONNECT_DELAY_MS = 1000;

/** A trigger on `sessions` sends the id of each deleted session. */
const ENDED_SESSION_CHANNEL = 'ended_sessions';

interface ChangeListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onChanges(changes: CompanyChanges): void;
  onSessionEnd(sessionId: string): void;
  /** Called on each connection. Changes committed while disconnected are never delivered. */
  onConnect(): void;
}

/** Keeps one LISTEN connection open. Resolves to the function that closes it. */
export async function startChangeListener(
  options: ChangeListenerOptions,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function logError(error: unknown): void {
    options.logger.warn(`LISTEN connection failed: ${String(error)}`);
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(connectClient, RECONNECT_DELAY_MS);
  }

  function handleNotification({ channel, payload = '' }: pg.Notification): void {
    if (channel === ENDED_SESSION_CHANNEL) options.onSessionEnd(payload);
    else options.onChanges(JSON.parse(payload));
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client({ connectionString: options.databaseUrl, keepAlive: true });
    client.on('error', logError);
    client.on('end', scheduleReconnect);
    client.on('notification', handleNotification);
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}; listen ${ENDED_SESSION_CHANNEL}`);
      options.onConnect();
    } catch (error) {
      logError(error);
      await client.end();
    }
  }

  await connectClient();
  return async () => {
    clearTimeout(reconnectTimer);
    client.off('end', scheduleReconnect);
    await client.end();
  };
}
