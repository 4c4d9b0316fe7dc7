import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { PagedList } from '../../../ui/query/PagedList';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { CheckInRow } from '../CheckInRow';
import { useShifts } from '../shifts/queries';
import { ShiftRow } from '../shifts/ShiftRow';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { useToday } from '../../companies/useToday';
import { useUnscheduledCheckIns } from './queries';

const views = ['shifts', 'unscheduled'] as const;

interface AttendanceHistoryProps {
  employeeId: string;
  emptyState: ReactNode;
}

/** One employee's shifts up to today, and their check-ins that belong to no shift. */
export function AttendanceHistory({ employeeId, emptyState }: AttendanceHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { formatShift } = useAttendanceFormatter();
  const shifts = useShifts({ employeeId, endDate: useToday() });
  const checkIns = useUnscheduledCheckIns(employeeId);
  const [selectedView, setSelectedView] = useState<(typeof views)[number]>();
  const hasOnlyCheckIns = shifts.data?.length === 0 && Boolean(checkIns.data?.length);
  const view = selectedView ?? (hasOnlyCheckIns ? 'unscheduled' : 'shifts');

  return (
    <>
      <Toolbar>
        <SegmentedControl
          options={views.map((value) => ({ value, label: t(`attendance.history.views.${value}`) }))}
          value={view}
          onChange={setSelectedView}
        />
      </Toolbar>
      {view === 'shifts' && (
        <PagedList
          query={shifts}
          emptyState={emptyState}
          renderRow={(shift) => <ShiftRow shift={shift} title={formatShift(shift)} />}
        />
      )}
      {view === 'unscheduled' && (
        <PagedList
          query={checkIns}
          emptyState={emptyState}
          renderRow={(checkIn) => <CheckInRow checkIn={checkIn} />}
        />
      )}
    </>
  );
}
