import { useNavigation } from '@react-navigation/native';
import type { ScheduleAssignment } from '@workforce/domain/attendance/schedules/assignmentSchemas';
import type { LocalDate } from '@workforce/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../../i18n/useErrorTranslator';
import { useFormatter } from '../../../../i18n/useFormatter';
import { Button } from '../../../../ui/Button';
import { DestructiveButton } from '../../../../ui/DestructiveButton';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { DatePicker } from '../../../../ui/form/DatePicker';
import { useHasAccess } from '../../../companies/companyContext';
import { useToday } from '../../../companies/useToday';
import { useDeleteScheduleAssignment, useUpdateScheduleAssignment } from './queries';

export function ScheduleActions({ assignment }: { assignment: ScheduleAssignment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const canWrite = useHasAccess({ attendance: 'write' });
  const { formatDate } = useFormatter();
  const { showMessage } = useFeedback();
  const { translateError } = useErrorTranslator();
  const updateAssignment = useUpdateScheduleAssignment(assignment.id);
  const deleteAssignment = useDeleteScheduleAssignment(assignment.id);
  const [isPickingDate, setIsPickingDate] = useState(false);

  function endAssignment(endDate: LocalDate): void {
    updateAssignment.mutate(
      { endDate },
      {
        onSuccess: () =>
          showMessage(t('schedules.assignments.endsOn', { date: formatDate(endDate) })),
        onError: (error) => showMessage(translateError(error)),
      },
    );
  }

  return (
    <>
      {!assignment.isEnded && (
        <Button
          variant="tonal"
          label={t('schedules.assignments.end')}
          isDisabled={!canWrite}
          requiresConnection
          onPress={() => setIsPickingDate(true)}
        />
      )}
      <DestructiveButton
        label={t('schedules.assignments.delete')}
        title={t('schedules.assignments.deleteTitle', {
          name: assignment.projectName ?? assignment.plantName,
        })}
        message={t('schedules.assignments.deleteMessage')}
        isDisabled={!canWrite}
        onConfirm={() => deleteAssignment.mutateAsync().then(navigation.goBack)}
      />
      {isPickingDate && (
        <DatePicker
          label={t('schedules.assignments.lastDay')}
          value={assignment.endDate ?? today}
          onSelect={endAssignment}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
