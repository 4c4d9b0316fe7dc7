import { groupItems } from '@workforce/domain/groupItems';
import type { PushFailure } from '../../../adapters/pushSender';
import type { Services } from '../../../services';
import { deleteSessionTokens, type SessionToken } from '../registrationRepository';

export type FailedDelivery = PushFailure & SessionToken;

/** Removes the tokens of phones that no longer have the app, and logs a count of each other error. */
export async function handleFailures(
  { db, logger }: Services,
  failures: FailedDelivery[],
): Promise<void> {
  for (const [errorCode, group] of groupItems(failures, (failure) => failure.errorCode)) {
    if (errorCode === 'DeviceNotRegistered') await deleteSessionTokens(db, group);
    else logger.warn({ errorCode, messageCount: group.length }, 'push messages failed');
  }
}
