import type { Adjustment } from '@workforce/domain/attendance/adjustmentSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { useAttendanceFormatter } from '../useAttendanceFormatter';

interface AdjustmentRowProps {
  adjustment: Adjustment;
  timeZone: string;
}

export function AdjustmentRow({ adjustment, timeZone }: AdjustmentRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { formatInstant } = useAttendanceFormatter();
  const { type, checkInAt, checkOutAt, reason, authorName, createdAt } = adjustment;
  const times = [checkInAt, checkOutAt]
    .filter((instant) => instant !== null)
    .map((instant) => formatTime(instant, timeZone));

  return (
    <Row
      title={`${t(`attendance.adjustments.types.${type}`)} ${times.join('–')}`.trim()}
      subtitle={reason}
    >
      <AppText variant="caption">
        {authorName} · {formatInstant(createdAt, timeZone)}
      </AppText>
    </Row>
  );
}
