import type { EmployeeLink } from '@workforce/domain/auth/activationSchemas';
import type { KeyValueStore } from '../../../device/device';
import { createCheckInQueue, type CheckInQueue } from '../../attendance/checkIn/queue/checkInQueue';

/** The account that had `link` before can no longer upload the employee's queued check-ins. */
export async function moveQueuedCheckIns(
  store: KeyValueStore,
  { companyId, previousUserId }: EmployeeLink,
  targetQueue: CheckInQueue,
): Promise<void> {
  if (!previousUserId) return;

  const previousQueue = createCheckInQueue(store, previousUserId);
  await previousQueue.loadCheckIns();
  for (const checkIn of previousQueue.checkIns.getValue()) {
    if (checkIn.companyId !== companyId) continue;
    await targetQueue.addCheckIn(checkIn);
    await previousQueue.removeCheckIn(checkIn.id);
  }
}
