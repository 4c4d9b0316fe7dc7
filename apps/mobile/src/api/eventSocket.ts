import {
  HEARTBEAT_INTERVAL_MS,
  UNAUTHORIZED_CLOSE_CODE,
  type ChangeEvent,
  type ServerMessage,
} from '@workforce/domain/entities';
import type { Unsubscribe } from '../device/observable';

const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

interface EventSocketOptions {
  createWebSocket(): WebSocket;
  getAccessToken(): string;
  refreshTokens(rejectedAccessToken: string): Promise<void>;
  /** Called on each connection. Events sent while disconnected are never delivered. */
  onConnect(): void;
  onChange(event: ChangeEvent): void;
}

/** Keeps the socket open, reconnecting with backoff, until the returned function is called. */
export function openEventSocket(options: EventSocketOptions): Unsubscribe {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    // The random part keeps a plant's phones from reconnecting in the same instant.
    timer = setTimeout(connectSocket, retryDelayMs * (1 + Math.random()));
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  // A mobile network can drop a connection without closing it.
  function restartSilenceTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
  }

  function handleMessage(message: ServerMessage): void {
    restartSilenceTimer();
    if (message.type === 'change') options.onChange(message);
    if (message.type === 'ready') {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      options.onConnect();
    }
  }

  function connectSocket(): void {
    const accessToken = options.getAccessToken();
    socket = options.createWebSocket();
    restartSilenceTimer();
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    // A close event follows every error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      // If the refresh fails, the next connection is rejected too and tries it again.
      if (code === UNAUTHORIZED_CLOSE_CODE)
        options.refreshTokens(accessToken).catch(() => undefined);
      scheduleReconnect();
    };
  }

  connectSocket();
  return closeSocket;
}
