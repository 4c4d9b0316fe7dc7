import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ProblemError } from '@workforce/domain/errors';
import { useEffect, useEffectEvent } from 'react';
import { getData, isTransientError } from '../../../../api/client';
import { useSession } from '../../../auth/session/sessionContext';
import { cacheLastCheckIn } from '../queries';
import type { QueuedCheckIn } from './checkInQueue';
import { useCheckInQueue, useQueuedCheckIns } from './queueContext';

interface Upload {
  checkIn: QueuedCheckIn;
  /** Ends the retries when the user signs out. */
  signal: AbortSignal;
}

/** Whether the server refused the check-in itself, so that no retry can succeed. */
function isRejection(error: unknown): error is ProblemError {
  return (
    error instanceof ProblemError &&
    !isTransientError(error) &&
    error.problem.status !== 401 &&
    error.problem.code !== 'CONCURRENT_UPDATE'
  );
}

/** Uploads the oldest pending check-in, and starts the next only when that one has its result. */
export function CheckInUploader(): null {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const queue = useCheckInQueue();
  const nextCheckIn = useQueuedCheckIns().find(({ rejection }) => !rejection);

  async function uploadCheckIn({ checkIn, signal }: Upload): Promise<void> {
    if (signal.aborted) return;

    const { companyId, plantName, timeZone, ...fields } = checkIn;
    try {
      const savedCheckIn = await getData(
        api.POST('/companies/{companyId}/check-ins', {
          params: { path: { companyId } },
          body: { ...fields, sentAt: new Date().toISOString() },
        }),
      );
      const { isMocked, isClockCorrected } = savedCheckIn;
      const review = { isFlagged: isMocked || isClockCorrected, isCounted: !isMocked, reviews: [] };
      cacheLastCheckIn(queryClient, companyId, { ...savedCheckIn, plantName, timeZone, ...review });
      await queue.removeCheckIn(checkIn.id);
    } catch (error) {
      if (!isRejection(error)) throw error;
      const [fieldError] = Object.values(error.problem.errors ?? {});
      await queue.markRejected(checkIn.id, fieldError ?? error.problem);
    }
  }

  const { mutate } = useMutation({
    mutationFn: uploadCheckIn,
    // Pauses while offline, and resumes on reconnect.
    networkMode: 'online',
    retry: true,
    // With the app's default of 0, a mutation left paused at sign-out would poll for removal.
    gcTime: Infinity,
  });

  const startUpload = useEffectEvent((signal: AbortSignal) => {
    if (nextCheckIn) mutate({ checkIn: nextCheckIn, signal });
  });
  useEffect(() => {
    const controller = new AbortController();
    startUpload(controller.signal);
    return () => controller.abort();
  }, [nextCheckIn?.id]);

  return null;
}
