import { useEffect, useState } from 'react';
import { useDevice } from '../../../device/device';
import { useAppStatus, useIsConnected, useNotificationPermission } from '../../../device/hooks';
import { useLanguage } from '../../../i18n/useFormatter';
import { useSession } from '../../auth/session/sessionContext';
import { registerPhone } from './registration';

/**
 * Sends the phone's token once for each launch, and again when it changes. After a failure, it
 * tries again when the app returns to the foreground or the connection returns.
 */
export function PushRegistration(): null {
  const device = useDevice();
  const { api } = useSession();
  const language = useLanguage();
  const isGranted = useNotificationPermission() === 'granted';
  const isConnected = useIsConnected();
  const isActive = useAppStatus() === 'active';
  const [tokenVersion, setTokenVersion] = useState(0);
  const [registeredVersion, setRegisteredVersion] = useState<number>();
  const shouldRegister = isGranted && isConnected && isActive && registeredVersion !== tokenVersion;

  useEffect(
    () => device.notifications.subscribeToTokenChanges(() => setTokenVersion((last) => last + 1)),
    [device],
  );

  useEffect(() => {
    if (!shouldRegister) return;
    registerPhone(device, api, language)
      .then(() => setRegisteredVersion(tokenVersion))
      .catch(console.warn);
  }, [shouldRegister, tokenVersion, device, api, language]);

  return null;
}
