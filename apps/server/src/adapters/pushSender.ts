import { ANDROID_CHANNEL_ID } from '@workforce/domain/notifications/kinds';
import type { NotificationData } from '@workforce/domain/notifications/schemas';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Pool } from 'undici';

/** Expo's limits for one request. */
export const MAX_MESSAGE_COUNT = Expo.pushNotificationChunkSizeLimit;
export const MAX_RECEIPT_COUNT = Expo.pushNotificationReceiptChunkSizeLimit;

const REQUEST_TIMEOUT_MS = 10_000;

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: NotificationData;
  expiresAt: Date;
  /** On the phone, a message replaces an earlier one with the same key. */
  collapseKey?: string;
}

/** Has a code and not Expo's message, which quotes the token. */
export interface PushFailure {
  status: 'error';
  errorCode: string;
  isRetryable: boolean;
}

export type PushTicket = { status: 'ok'; id: string } | PushFailure;
export type PushReceipt = { status: 'ok' } | PushFailure;

export interface PushSender {
  /** Takes up to `MAX_MESSAGE_COUNT`. Never rejects: returns one ticket for each message, in order. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Takes up to `MAX_RECEIPT_COUNT`. A ticket without a receipt yet is left out. */
  getReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>>;
}

interface RequestError extends Error {
  code?: string;
  statusCode?: number;
  cause?: { code?: string };
}

function getErrorCode({ code, statusCode, cause, name }: RequestError): string {
  return code ?? cause?.code ?? (statusCode ? `HTTP_${statusCode}` : name);
}

function mapMessage(message: PushMessage): ExpoPushMessage {
  const { token, title, body, data, expiresAt, collapseKey } = message;
  return {
    to: token,
    title,
    body,
    data,
    expiration: Math.floor(expiresAt.getTime() / 1000),
    collapseId: collapseKey,
    tag: collapseKey,
    channelId: ANDROID_CHANNEL_ID,
    sound: 'default',
    // Android holds a message of normal priority while the phone sleeps.
    priority: 'high',
  };
}

function mapFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const errorCode = details?.error ?? 'UnknownError';
  return { status: 'error', errorCode, isRetryable: errorCode === 'MessageRateExceeded' };
}

export function createExpoPushSender(serviceUrl: string, accessToken?: string): PushSender {
  // The SDK has no option for the address or a timeout. A pool connects only to its own origin.
  const httpAgent = new Pool(serviceUrl, {
    headersTimeout: REQUEST_TIMEOUT_MS,
    bodyTimeout: REQUEST_TIMEOUT_MS,
  });
  const expo = new Expo({ accessToken, httpAgent });

  async function sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    try {
      const tickets = await expo.sendPushNotificationsAsync(messages.map(mapMessage));
      return tickets.map((ticket) => (ticket.status === 'ok' ? ticket : mapFailure(ticket)));
    } catch (error) {
      const errorCode = getErrorCode(error as RequestError);
      // One token from a build of another Expo project fails the whole request.
      if (errorCode === 'PUSH_TOO_MANY_EXPERIENCE_IDS' && messages.length > 1) {
        const middleIndex = Math.floor(messages.length / 2);
        return [
          ...(await sendMessages(messages.slice(0, middleIndex))),
          ...(await sendMessages(messages.slice(middleIndex))),
        ];
      }
      return messages.map(() => ({ status: 'error', errorCode, isRetryable: true }));
    }
  }

  async function getReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>> {
    const receipts = await expo.getPushNotificationReceiptsAsync(ticketIds).catch((error) => {
      throw new Error(`the request for push receipts failed with ${getErrorCode(error)}`);
    });
    return new Map(
      Object.entries(receipts).map(([ticketId, receipt]) => [
        ticketId,
        receipt.status === 'ok' ? { status: 'ok' } : mapFailure(receipt),
      ]),
    );
  }

  return { sendMessages, getReceipts };
}
