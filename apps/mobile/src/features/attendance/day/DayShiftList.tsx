import type { ShiftStatus } from '@workforce/domain/attendance/shiftSchemas';
import { useState, type ReactNode } from 'react';
import { NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SearchField } from '../../../ui/SearchField';
import { useShifts } from '../shifts/queries';
import { ShiftRow } from '../shifts/ShiftRow';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import type { DayFilter } from './queries';

interface DayShiftListProps {
  filter: DayFilter;
  status: ShiftStatus | undefined;
  header: ReactNode;
  emptyState: ReactNode;
}

/** The roll call of one day, grouped by plant and hours. */
export function DayShiftList({ filter, status, header, emptyState }: DayShiftListProps): ReactNode {
  const { formatShift } = useAttendanceFormatter();
  const [search, setSearch] = useState('');
  return (
    <PagedList
      query={useShifts({ ...filter, status, search })}
      header={
        <>
          {header}
          <SearchField onSearch={setSearch} />
        </>
      }
      emptyState={search || status ? <NoResults /> : emptyState}
      getGroup={(shift) => {
        const title = `${shift.plantName} · ${formatShift(shift)}`;
        return { key: title, title };
      }}
      renderRow={(shift) => <ShiftRow shift={shift} title={shift.employeeName} />}
    />
  );
}
