import { setTimeout } from 'node:timers/promises';
import type { NotificationData } from '@workforce/domain/notifications/schemas';
import { shouldNotify } from '@workforce/domain/notifications/shouldNotify';
import { MAX_MESSAGE_COUNT, type PushMessage } from '../../../adapters/pushSender';
import type { Services } from '../../../services';
import type { Recipient } from '../recipientRepository';
import { handleFailures, type FailedDelivery } from './failures';
import { claimDueMessages, deleteMessages, type ClaimedMessage } from './messageRepository';
import { formatNotification } from './texts';
import { insertTickets, type Ticket } from './ticketRepository';

/** At most 500 messages a second. Expo allows a project 600. */
const CHUNK_DELAY_MS = 200;

type SendableMessage = ClaimedMessage & { recipient: Recipient };

function isSendable(message: ClaimedMessage): message is SendableMessage {
  const { recipient, data } = message;
  return recipient !== undefined && shouldNotify(recipient.member, recipient.settings, data);
}

/** A new count of approvals replaces the last one. Apple allows 64 bytes. */
function getCollapseKey(data: NotificationData): string | undefined {
  return 'pendingCount' in data ? `${data.kind} ${data.companyId}` : undefined;
}

function createPushMessage({ recipient, data, expiresAt }: SendableMessage): PushMessage {
  return {
    ...formatNotification(data, recipient.language),
    token: recipient.token,
    data,
    expiresAt: new Date(expiresAt),
    collapseKey: getCollapseKey(data),
  };
}

/** No transaction is open during the request. Returns false if every message must be retried. */
async function sendChunk(services: Services, chunk: ClaimedMessage[]): Promise<boolean> {
  const messages = chunk.filter(isSendable);
  const results =
    messages.length > 0
      ? await services.pushSender.sendMessages(messages.map(createPushMessage))
      : [];

  const tickets: Ticket[] = [];
  const failures: FailedDelivery[] = [];
  const retriedIds = new Set<number>();
  for (const [index, result] of results.entries()) {
    const { id, recipient } = messages[index] as SendableMessage;
    const { sessionId, token } = recipient;
    if (result.status === 'ok') tickets.push({ id: result.id, sessionId, token });
    else failures.push({ ...result, sessionId, token });
    if (result.status === 'error' && result.isRetryable) retriedIds.add(id);
  }

  const finishedIds = chunk.map(({ id }) => id).filter((id) => !retriedIds.has(id));
  await services.transactions.runAsSystem(async (context) => {
    await deleteMessages(context, finishedIds);
    await insertTickets(context, tickets);
  });
  await handleFailures(services, failures);
  return retriedIds.size === 0 || retriedIds.size < messages.length;
}

/** Sends the queue in chunks. While Expo is unavailable, the rest waits for the next run. */
export async function sendDueMessages(services: Services): Promise<void> {
  for (;;) {
    const chunk = await services.transactions.runAsSystem((context) =>
      claimDueMessages(context, MAX_MESSAGE_COUNT),
    );
    if (chunk.length === 0) return;

    const isServiceAvailable = await sendChunk(services, chunk);
    if (!isServiceAvailable || chunk.length < MAX_MESSAGE_COUNT) return;
    await setTimeout(CHUNK_DELAY_MS);
  }
}
