import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import type { ReactNode } from 'react';
import { Avatar } from '../../../ui/Avatar';
import { Row } from '../../../ui/layout/Row';
import { useAttendanceFormatter } from '../useAttendanceFormatter';

interface ShiftHeaderRowProps {
  shift: Pick<Shift, 'employeeName' | 'date' | 'start' | 'end'>;
  children?: ReactNode;
}

/** Says whose shift a screen is about, and when it is. */
export function ShiftHeaderRow({ shift, children }: ShiftHeaderRowProps): ReactNode {
  const { formatShift } = useAttendanceFormatter();
  return (
    <Row
      leading={<Avatar name={shift.employeeName} />}
      title={shift.employeeName}
      subtitle={formatShift(shift)}
    >
      {children}
    </Row>
  );
}
