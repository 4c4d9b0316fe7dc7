import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../../ui/DeleteButton';
import { IconButton } from '../../../ui/IconButton';
import { useHasAccess } from '../../companies/companyContext';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { useDeleteShift } from './queries';

export function ShiftActions({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShift } = useAttendanceFormatter();
  const canWrite = useHasAccess({ attendance: 'write' });
  const deleteShift = useDeleteShift(shift.id);

  return (
    <>
      <DeleteButton
        label={t('attendance.shifts.delete')}
        title={t('attendance.shifts.deleteTitle')}
        message={`${shift.employeeName}\n${formatShift(shift)}`}
        isDisabled={!canWrite || shift.isAdjusted || shift.checkInAt !== null}
        onDelete={() => deleteShift.mutateAsync().then(navigation.goBack)}
      />
      <IconButton
        icon="pencil-outline"
        label={t('attendance.shifts.edit')}
        isDisabled={!canWrite}
        onPress={() => navigation.navigate('ShiftForm', { shift })}
      />
    </>
  );
}
