import type { DayRecord } from '@workforce/domain/attendance/history/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/layout/Section';
import { ReviewableCheckInRow } from '../reviews/ReviewableCheckInRow';
import { AdjustmentRow } from './AdjustmentRow';

type RecordSectionsProps = Pick<DayRecord, 'checkIns' | 'adjustments'>;

/** The original check-ins and the adjustments of a shift or a day. */
export function RecordSections({ checkIns, adjustments }: RecordSectionsProps): ReactNode {
  const { t } = useTranslation();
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
