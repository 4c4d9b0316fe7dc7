import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDevice, type Position } from '../../../device/device';
import type { Unsubscribe } from '../../../device/observable';
import { useAppStatus } from '../../../device/hooks';
import { trackPhone, type LocationFailure } from '../../../device/locatePhone';
import { useIsCovered } from '../../../ui/coveredContext';

/** With no field set, the phone is still searching. */
interface LocationState {
  position?: Position;
  failure?: LocationFailure;
  /** The user can be asked, and has not just declined. */
  needsPermission?: boolean;
}

export interface PhoneLocation extends LocationState {
  requestPermission(): Promise<void>;
  restartTracking(): void;
}

/** Follows the position only while the user can see the screen, and forgets it afterwards. */
export function usePhoneLocation({ isEnabled }: { isEnabled: boolean }): PhoneLocation {
  const { location } = useDevice();
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  const isVisible = useAppStatus() !== 'background' && isFocused && !isCovered;
  const [state, setState] = useState<LocationState>({});
  const [attemptCount, setAttemptCount] = useState(0);
  const [hasDeclined, setHasDeclined] = useState(false);

  useEffect(() => {
    if (!isEnabled || !isVisible) return undefined;

    let isCancelled = false;
    let stopTracking: Unsubscribe | undefined;
    void location.getPermission().then((permission) => {
      if (isCancelled) return;
      if (permission === 'granted') stopTracking = trackPhone(location, setState);
      else if (permission !== 'undetermined') setState({ failure: permission });
      else setState(hasDeclined ? { failure: 'denied' } : { needsPermission: true });
    });
    return () => {
      isCancelled = true;
      stopTracking?.();
      setState({});
    };
  }, [location, isEnabled, isVisible, attemptCount, hasDeclined]);

  function restartTracking(): void {
    setAttemptCount((count) => count + 1);
  }

  async function requestPermission(): Promise<void> {
    setHasDeclined((await location.requestPermission()) === 'undetermined');
    restartTracking();
  }

  return { ...state, restartTracking, requestPermission };
}
