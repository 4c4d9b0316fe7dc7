import type { ReactNode } from 'react';
import { LiveUpdates } from '../api/LiveUpdates';
import { PersistedQueryProvider } from '../api/PersistedQueryProvider';
import { CheckInDataLoader } from '../features/attendance/checkIn/CheckInDataLoader';
import { CheckInQueueProvider } from '../features/attendance/checkIn/queue/CheckInQueueProvider';
import { AppLock } from '../features/auth/lock/AppLock';
import { useSession } from '../features/auth/session/sessionContext';
import { CompanyProvider } from '../features/companies/CompanyProvider';
import { MainStack } from './MainStack';
import { NavigationRoot } from './NavigationRoot';

export function SignedInApp(): ReactNode {
  const { storage } = useSession();
  return (
    <AppLock>
      <PersistedQueryProvider storage={storage}>
        <LiveUpdates />
        <CheckInDataLoader />
        <CheckInQueueProvider>
          <CompanyProvider>
            <NavigationRoot>
              <MainStack />
            </NavigationRoot>
          </CompanyProvider>
        </CheckInQueueProvider>
      </PersistedQueryProvider>
    </AppLock>
  );
}
