import {
  findLastEvent,
  findNearestPlant,
  getNextCheckIn,
} from '@workforce/domain/attendance/nextCheckIn';
import { getLocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Notice } from '../../../ui/Notice';
import { useCompany } from '../../companies/companyContext';
import { useCurrentTime } from '../../../device/useCurrentTime';
import { CheckInFooter } from './CheckInFooter';
import { CheckInReceipt, isRejectedByReview } from './CheckInReceipt';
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
  const { t } = useTranslation();
  const company = useCompany();
  const now = useCurrentTime();
  const pendingCheckIns = useQueuedCheckIns().filter(
    ({ companyId, rejection }) => companyId === company.id && !rejection,
  );

  // A rejected record must be made again, so it does not change what the button does.
  const lastValidCheckIn = isRejectedByReview(lastCheckIn) ? undefined : lastCheckIn;
  const lastEvent = pendingCheckIns.at(-1) ?? findLastEvent(shifts, lastValidCheckIn);
  const { kind, shift } = getNextCheckIn(shifts, lastEvent, now);
  const nextShift = shifts.find(
    ({ startsAt, status }) => new Date(startsAt) > now && status !== 'leave',
  );
  // The last shift can end on the day after the termination date.
  const workDate = shift?.date ?? getLocalDate(now, company.timeZone);
  const isTerminated = company.terminationDate !== null && company.terminationDate < workDate;
  const isOnLeave =
    kind === 'in' && (shift ?? shifts.find(({ date }) => date === workDate))?.status === 'leave';
  const location = usePhoneLocation({ isEnabled: !isTerminated });
  const { position } = location;
  const plant =
    plants.find(({ id }) => id === shift?.plantId) ??
    (position ? findNearestPlant(plants, position) : plants[0]);

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {isTerminated && <Notice tone="neutral" message={t('checkIn.terminated')} />}
        {isOnLeave && <Notice tone="info" message={t('checkIn.onLeave')} />}
        <RejectedCheckIns />
        <CheckInReceipt pendingCheckIns={pendingCheckIns} lastCheckIn={lastCheckIn} now={now} />
        {plant && !isTerminated && (
          <PlantCard
            plant={plant}
            shift={isOnLeave ? undefined : shift}
            nextShift={nextShift}
            position={position}
          />
        )}
      </ScrollContent>
      {plant && !isTerminated && <CheckInFooter kind={kind} plant={plant} location={location} />}
    </>
  );
}
