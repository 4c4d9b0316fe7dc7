import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { ChipLine } from '../../../ui/ChipLine';
import { ShiftStatusChip } from './ShiftStatusChip';

/** A shift's result, which opens the shift. */
export function ShiftRow({ shift, title }: { shift: Shift; title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const { checkInAt, checkOutAt, timeZone } = shift;
  const times = [
    checkInAt && t('attendance.shifts.checkInTime', { time: formatTime(checkInAt, timeZone) }),
    checkOutAt && t('attendance.shifts.checkOutTime', { time: formatTime(checkOutAt, timeZone) }),
  ];

  return (
    <Row title={title} onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}>
      <ChipLine
        chip={<ShiftStatusChip status={shift.status} />}
        text={times.filter(Boolean).join(' · ')}
      />
    </Row>
  );
}
