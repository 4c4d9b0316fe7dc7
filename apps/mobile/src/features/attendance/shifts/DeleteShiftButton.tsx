import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useHasAccess } from '../../companies/companyContext';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { useDeleteShift } from './queries';

export function DeleteShiftButton({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const { formatShift } = useAttendanceFormatter();
  const canWrite = useHasAccess({ attendance: 'write' });
  const deleteShift = useDeleteShift(shift.id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('attendance.shifts.deleteTitle'),
      message: `${shift.employeeName}\n${formatShift(shift)}`,
      confirmLabel: t('attendance.shifts.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await deleteShift.mutateAsync();
    navigation.goBack();
  }

  return (
    <Button
      variant="text"
      label={t('attendance.shifts.delete')}
      isDestructive
      isDisabled={!canWrite}
      requiresConnection
      onPress={confirmDeletion}
    />
  );
}
