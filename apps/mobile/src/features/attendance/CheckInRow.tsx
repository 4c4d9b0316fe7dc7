import { CLOCK_TOLERANCE_MS } from '@workforce/domain/attendance/checkInRules';
import type { ListedCheckIn } from '@workforce/domain/attendance/checkInSchemas';
import { isLateUpload } from '@workforce/domain/attendance/reviews/flags';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/layout/Row';
import { FlagDetails } from './reviews/FlagDetails';
import { checkInIcons } from './statusStyles';
import { useAttendanceFormatter } from './useAttendanceFormatter';

interface CheckInRowProps {
  checkIn: ListedCheckIn;
  onPress?: () => void;
}

/** An original check-in, with whatever was unusual about it, and its reviews. */
export function CheckInRow({ checkIn, onPress }: CheckInRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatInstant } = useAttendanceFormatter();
  const { kind, at, receivedAt, timeZone, plantName, source, distanceM, recordedByName } = checkIn;
  const origin =
    source === 'phone'
      ? t('attendance.checkIns.position', { plantName, distance: formatDistance(distanceM ?? 0) })
      : t(`attendance.checkIns.recordedBy.${source}`, { plantName, name: recordedByName });
  const wasQueued =
    source !== 'timeClock' && Date.parse(receivedAt) - Date.parse(at) > CLOCK_TOLERANCE_MS;

  return (
    <Row
      icon={checkInIcons[kind]}
      title={`${t(`attendance.checkIns.kinds.${kind}`)} · ${formatInstant(at, timeZone)}`}
      subtitle={origin}
      onPress={onPress}
    >
      {wasQueued && !isLateUpload(checkIn) && (
        <AppText variant="caption">
          {t('attendance.checkIns.receivedAt', { instant: formatInstant(receivedAt, timeZone) })}
        </AppText>
      )}
      {checkIn.isFlagged && <FlagDetails checkIn={checkIn} />}
    </Row>
  );
}
