import {
  findLastEvent,
  findNearestPlant,
  getNextCheckIn,
} from '@workforce/domain/attendance/nextCheckIn';
import type { ReactNode } from 'react';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { useCompany } from '../../companies/companyContext';
import { useCurrentTime } from '../../../device/useCurrentTime';
import { CheckInFooter } from './CheckInFooter';
import { CheckInReceipt } from './CheckInReceipt';
import { PlantCard } from './PlantCard';
import type { CheckInData } from './queries';
import { useQueuedCheckIns } from './queue/queueContext';
import { RejectedCheckIns } from './RejectedCheckIns';
import { usePhoneLocation } from './usePhoneLocation';

interface CheckInContentProps extends CheckInData {
  onRefresh: () => Promise<unknown>;
}

export function CheckInContent({
  plants,
  shifts,
  lastCheckIn,
  onRefresh,
}: CheckInContentProps): ReactNode {
  const company = useCompany();
  const now = useCurrentTime();
  const location = usePhoneLocation();
  const pendingCheckIns = useQueuedCheckIns().filter(
    ({ companyId, rejection }) => companyId === company.id && !rejection,
  );

  const lastEvent = pendingCheckIns.at(-1) ?? findLastEvent(shifts, lastCheckIn);
  const { kind, shift } = getNextCheckIn(shifts, lastEvent, now);
  const nextShift = shifts.find(({ startsAt }) => new Date(startsAt) > now);
  const { position } = location;
  const plant =
    plants.find(({ id }) => id === shift?.plantId) ??
    (position ? findNearestPlant(plants, position) : plants[0]);

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <RejectedCheckIns />
        <CheckInReceipt pendingCheckIns={pendingCheckIns} lastCheckIn={lastCheckIn} now={now} />
        {plant && (
          <PlantCard plant={plant} shift={shift} nextShift={nextShift} position={position} />
        )}
      </ScrollContent>
      {plant && <CheckInFooter kind={kind} plant={plant} location={location} />}
    </>
  );
}
