import type { DayRecord } from '@workforce/domain/attendance/history/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/layout/Section';
import { AdjustmentRow } from '../adjustments/AdjustmentRow';
import { ReviewableCheckInRow } from '../reviews/ReviewableCheckInRow';

/** Every original check-in of the day, and every adjustment. */
export function DayRecords({ record }: { record: DayRecord }): ReactNode {
  const { t } = useTranslation();
  const { checkIns, adjustments } = record;
  return (
    <>
      {checkIns.length > 0 && (
        <Section title={t('attendance.checkIns.title')}>
          {checkIns.map((checkIn) => (
            <ReviewableCheckInRow key={checkIn.id} checkIn={checkIn} />
          ))}
        </Section>
      )}
      {adjustments.length > 0 && (
        <Section
          title={t('attendance.adjustments.listTitle')}
          footnote={t('attendanceHistory.adjustmentsHint')}
        >
          {adjustments.map((item) => (
            <AdjustmentRow key={item.id} adjustment={item} timeZone={item.timeZone} />
          ))}
        </Section>
      )}
    </>
  );
}
