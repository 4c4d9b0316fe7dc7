import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../../../../device/device';
import { useSession } from '../../../auth/session/sessionContext';
import { createCheckInQueue } from './checkInQueue';
import { CheckInUploader } from './CheckInUploader';
import { CheckInQueueContext } from './queueContext';

/** Holds the signed-in user's queue, and uploads it whichever screen is open. */
export function CheckInQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const { encryptedStore } = useDevice();
  const { user } = useSession();
  const [queue] = useState(() => createCheckInQueue(encryptedStore, user.id));
  useEffect(() => void queue.loadCheckIns().catch(console.error), [queue]);

  return (
    <CheckInQueueContext value={queue}>
      <CheckInUploader />
      {children}
    </CheckInQueueContext>
  );
}
