import type { ReactNode } from 'react';
import { LiveUpdates } from '../api/LiveUpdates';
import { PersistedQueryProvider } from '../api/PersistedQueryProvider';
import { CheckInDataLoader } from '../features/attendance/checkIn/CheckInDataLoader';
import { CheckInQueueProvider } from '../features/attendance/checkIn/queue/CheckInQueueProvider';
import { AppLock } from '../features/auth/lock/AppLock';
import { useSession } from '../features/auth/session/sessionContext';
import { CompanyProvider } from '../features/companies/CompanyProvider';
import { UploadProvider } from '../features/files/UploadProvider';
import { PushRegistration } from '../features/notifications/registration/PushRegistration';
import { MainStack } from './MainStack';
import { NavigationRoot } from './NavigationRoot';

export function SignedInApp(): ReactNode {
  const { storage } = useSession();
  return (
    <AppLock>
      <PersistedQueryProvider storage={storage}>
        <LiveUpdates />
        <CheckInDataLoader />
        <PushRegistration />
        <CheckInQueueProvider>
          <CompanyProvider>
            <UploadProvider>
              <NavigationRoot>
                <MainStack />
              </NavigationRoot>
            </UploadProvider>
          </CompanyProvider>
        </CheckInQueueProvider>
      </PersistedQueryProvider>
    </AppLock>
  );
}
