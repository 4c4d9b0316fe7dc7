import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../../device/device';
import { useAppStatus, useIsConnected } from '../../../device/hooks';
import { useAuthenticator } from '../../auth/session/sessionContext';
import { unregisterPhone } from './registration';

/** While nobody is signed in, ends the last session's notifications, which an offline sign-out cannot. */
export function PushUnregistration(): null {
  const device = useDevice();
  const { publicApi } = useAuthenticator();
  const isConnected = useIsConnected();
  const appStatus = useAppStatus();

  // A failure needs no report: each change of the connection or the app's status tries again.
  const endRegistration = useEffectEvent(() =>
    unregisterPhone(device, publicApi).catch(() => undefined),
  );
  useEffect(() => void endRegistration(), [isConnected, appStatus]);

  return null;
}
