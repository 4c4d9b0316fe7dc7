import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { ReviewableCheckInRow } from '../reviews/ReviewableCheckInRow';
import { AdjustmentRow } from './AdjustmentRow';
import { useShiftRecords } from './queries';

/** The shift's original check-ins and its adjustments. */
export function ShiftRecords({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useShiftRecords(shift.id)}>
      {({ checkIns, adjustments }) => (
        <>
          {checkIns.length > 0 && (
            <Section title={t('attendance.checkIns.title')}>
              {checkIns.map((checkIn) => (
                <ReviewableCheckInRow key={checkIn.id} checkIn={checkIn} />
              ))}
            </Section>
          )}
          {adjustments.length > 0 && (
            <Section title={t('attendance.adjustments.listTitle')}>
              {adjustments.map((adjustment) => (
                <AdjustmentRow
                  key={adjustment.id}
                  adjustment={adjustment}
                  timeZone={shift.timeZone}
                />
              ))}
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
}
