import type { ListedCheckIn } from '@workforce/domain/attendance/checkInSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import type { RowAction } from '../approvals/DecisionListScreen';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { FlagDetails } from './FlagDetails';

export function FlaggedCheckInRow({
  checkIn,
  ...action
}: RowAction & { checkIn: ListedCheckIn }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useAttendanceFormatter();
  const { employeeName, kind, at, timeZone, plantName, shiftId } = checkIn;
  const time = `${t(`attendance.checkIns.kinds.${kind}`)} · ${formatInstant(at, timeZone)}`;
  const location = shiftId ? plantName : t('checkInReviews.withoutShift', { plantName });
  return (
    <Row {...action} title={employeeName} subtitle={`${time}\n${location}`}>
      <FlagDetails checkIn={checkIn} />
    </Row>
  );
}
