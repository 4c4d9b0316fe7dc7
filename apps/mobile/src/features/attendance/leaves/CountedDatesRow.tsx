import type { Leave } from '@workforce/domain/attendance/leaves/schemas';
import { groupConsecutiveDates } from '@workforce/domain/attendance/leaves/countedDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';

/** How many days a leave counts, and which. */
export function CountedDatesRow(props: Pick<Leave, 'type' | 'countedDates'>): ReactNode {
  const { type, countedDates } = props;
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  const lines = groupConsecutiveDates(countedDates).map(({ startDate, endDate }) =>
    [...new Set([startDate, endDate])].map(formatWeekdayDate).join(' – '),
  );
  return (
    <Row
      title={t(type === 'sick' ? 'leaves.calendarDays' : 'leaves.workingDays')}
      subtitle={lines.join('\n')}
      value={String(countedDates.length)}
    />
  );
}
