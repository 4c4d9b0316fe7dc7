import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import { addMinutes } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { ShiftHeaderRow } from './ShiftHeaderRow';
import { ShiftStatusChip } from './ShiftStatusChip';

export function ShiftSummary({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();

  function formatOptionalTime(instant: string | null): string {
    return instant ? formatTime(instant, shift.timeZone) : t('attendance.shifts.noTime');
  }

  return (
    <Section footnote={shift.isAdjusted ? t('attendance.shifts.adjusted') : undefined}>
      <ShiftHeaderRow shift={shift}>
        <ShiftStatusChip status={shift.status} />
      </ShiftHeaderRow>
      <Row title={t('projects.plants.plant')} value={shift.plantName} />
      {shift.breaks.map(({ start, minutes, isPaid }) => (
        <Row
          key={start}
          title={t(isPaid ? 'attendance.breaks.paid' : 'attendance.breaks.unpaid')}
          value={`${start}–${addMinutes(start, minutes)}`}
        />
      ))}
      <Row
        title={t('attendance.adjustments.checkInTime')}
        value={formatOptionalTime(shift.checkInAt)}
      />
      <Row
        title={t('attendance.adjustments.checkOutTime')}
        value={formatOptionalTime(shift.checkOutAt)}
      />
    </Section>
  );
}
