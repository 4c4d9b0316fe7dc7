import { useEffect, useState } from 'react';
import { useDevice } from './device';

const UPDATE_INTERVAL_MS = 30_000;

/** Stays current on a screen that is left open, or that returns from the background. */
export function useCurrentTime(): Date {
  const { appStatus } = useDevice();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = appStatus.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appStatus]);

  return now;
}
