import { randomUUID } from 'node:crypto';
import type { PushMessage, PushSender } from '../src/adapters/pushSender';

export interface FakePushSender extends PushSender {
  /** The messages sent to `token`, oldest first. */
  listMessages(token: string): PushMessage[];
}

/** Accepts every message, and reports each one as delivered. */
export function createFakePushSender(onSend?: (message: PushMessage) => void): FakePushSender {
  const sentMessages: PushMessage[] = [];
  return {
    listMessages: (token) => sentMessages.filter((message) => message.token === token),
    async sendMessages(messages) {
      sentMessages.push(...messages);
      for (const message of messages) onSend?.(message);
      return messages.map(() => ({ status: 'ok', id: randomUUID() }));
    },
    getReceipts: async (ticketIds) => new Map(ticketIds.map((id) => [id, { status: 'ok' }])),
  };
}

export function printPushMessage({ title, body, data }: PushMessage): void {
  console.log(`\n--- Notification to user ${data.userId}: ${title}\n${body}\n---\n`);
}
