import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import type { ReactNode } from 'react';
import { QueryView } from '../../../ui/query/QueryView';
import { useShiftRecords } from './queries';
import { RecordSections } from './RecordSections';

export function ShiftRecords({ shift }: { shift: Shift }): ReactNode {
  return (
    <QueryView query={useShiftRecords(shift.id)}>
      {({ checkIns, adjustments }) => (
        <RecordSections
          checkIns={checkIns}
          adjustments={adjustments.map((item) => ({ ...item, timeZone: shift.timeZone }))}
        />
      )}
    </QueryView>
  );
}
