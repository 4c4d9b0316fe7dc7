import { useNavigation } from '@react-navigation/native';
import { hasRecords } from '@workforce/domain/attendance/history/historyWeeks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { DayRow } from './DayRow';
import { useHistoryItems, type HistoryItem } from './queries';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { WeekRow } from './WeekRow';

interface AttendanceHistoryProps {
  employee: { id: string; name: string };
  /** Offered while the employee has no record. */
  emptyAction: Action;
  header?: ReactNode;
}

/** One employee's time record by week, newest first. */
export function AttendanceHistory({
  employee,
  emptyAction,
  header,
}: AttendanceHistoryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useHistoryItems(employee.id);
  useRefetchOnFocus('attendanceHistory');
  const items = query.data ?? [];
  const hasOnlyEmptyDays =
    items.length > 0 && !query.hasNextPage && !items.some(({ day }) => day && hasRecords(day));
  const emptyTitle = t('attendance.history.empty');

  function renderRow({ week, day }: HistoryItem): ReactNode {
    if (!day) return <WeekRow week={week} />;
    const params = { employeeId: employee.id, employeeName: employee.name, date: day.date };
    return <DayRow day={day} onPress={() => navigation.navigate('AttendanceDay', params)} />;
  }

  return (
    <PagedList
      query={query}
      header={
        (header || hasOnlyEmptyDays) && (
          <>
            {header}
            {hasOnlyEmptyDays && <Notice tone="info" message={emptyTitle} action={emptyAction} />}
          </>
        )
      }
      emptyState={<EmptyState icon="history" title={emptyTitle} action={emptyAction} />}
      getGroup={({ week }) => ({ key: week.startDate })}
      renderRow={renderRow}
    />
  );
}
