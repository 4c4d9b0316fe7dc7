import { getLocalDate, type LocalDate } from '@workforce/domain/calendar';
import { useEffect, useState } from 'react';
import { useDevice } from '../../device/device';
import { useCompany } from '../companies/companyContext';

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

/** In the company's time zone. */
export function useToday(): LocalDate {
  return getLocalDate(useCurrentTime(), useCompany().timeZone);
}
