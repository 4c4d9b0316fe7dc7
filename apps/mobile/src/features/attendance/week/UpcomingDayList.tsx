import { findNextShift } from '@workforce/domain/attendance/week/upcomingShifts';
import { addDays, getWeekStart, type LocalDate } from '@workforce/domain/calendar';
import { groupItems } from '@workforce/domain/groupItems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../../device/useCurrentTime';
import { useFormatter } from '../../../i18n/useFormatter';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { EmptyState } from '../../../ui/query/EmptyState';
import { QueryView } from '../../../ui/query/QueryView';
import { useCompany } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { NextShiftCard } from './NextShiftCard';
import { useUpcomingDays } from './queries';
import { UpcomingDayRow } from './UpcomingDayRow';

/** An employee's next shift, and then each day of at most five weeks. */
export function UpcomingDayList({ employeeId }: { employeeId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const now = useCurrentTime();
  const today = useToday();
  const query = useUpcomingDays(useCompany(), employeeId);

  function getWeekTitle(startDate: LocalDate): string {
    if (startDate === getWeekStart(today)) return t('week.own.thisWeek');
    return formatDateRange(startDate, addDays(startDate, 6));
  }

  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryView query={query}>
        {(days) => {
          const nextShift = findNextShift(days, now);
          const weeks = groupItems(
            days.filter(({ date, status }) => date >= today && status !== 'unscheduled'),
            ({ date }) => getWeekStart(date),
          );
          return (
            <>
              {nextShift ? (
                <NextShiftCard shift={nextShift} now={now} />
              ) : (
                <EmptyState
                  icon="calendar-blank-outline"
                  title={t('week.own.emptyTitle')}
                  message={t('week.own.emptyMessage')}
                />
              )}
              {[...weeks].map(([startDate, weekDays]) => (
                <Section key={startDate} title={getWeekTitle(startDate)}>
                  {weekDays.map((day) => (
                    <UpcomingDayRow key={day.date} day={day} today={today} />
                  ))}
                </Section>
              ))}
            </>
          );
        }}
      </QueryView>
    </ScrollContent>
  );
}
