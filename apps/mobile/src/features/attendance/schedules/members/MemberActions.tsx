import type { ScheduleAssignment } from '@workforce/domain/attendance/schedules/assignmentSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../../i18n/useErrorTranslator';
import { Button } from '../../../../ui/Button';
import { DestructiveButton } from '../../../../ui/DestructiveButton';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { OptionSheet } from '../../../../ui/form/OptionSheet';
import { Notice } from '../../../../ui/Notice';
import { useScheduleFormatter } from '../useScheduleFormatter';
import { useChangeMembers, useMoveMembers } from './queries';

interface MemberActionsProps {
  assignment: ScheduleAssignment;
  employeeIds: string[];
  onDone: () => void;
}

export function MemberActions({ assignment, employeeIds, onDone }: MemberActionsProps): ReactNode {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const { translateError } = useErrorTranslator();
  const { formatCrew, listCrewOptions } = useScheduleFormatter();
  const moveMembers = useMoveMembers(assignment.id);
  const removeMembers = useChangeMembers(assignment.id, 'remove');
  const [isChoosingCrew, setIsChoosingCrew] = useState(false);
  const count = employeeIds.length;

  function moveToCrew(crewIndex: number): void {
    moveMembers.mutate(
      { employeeIds, crewIndex },
      {
        onSuccess() {
          showMessage(t('schedules.members.moved', { count, crew: formatCrew(crewIndex) }));
          onDone();
        },
      },
    );
  }

  return (
    <>
      {moveMembers.error && <Notice tone="critical" message={translateError(moveMembers.error)} />}
      {assignment.crewCount > 1 && (
        <Button
          label={t('schedules.members.move', { count })}
          isDisabled={moveMembers.isPending}
          requiresConnection
          onPress={() => setIsChoosingCrew(true)}
        />
      )}
      {!assignment.projectId && (
        <DestructiveButton
          label={t('schedules.members.remove')}
          title={t('schedules.members.removeTitle', { count })}
          message={t('schedules.assignments.deleteMessage')}
          isDisabled={false}
          onConfirm={() => removeMembers.mutateAsync(employeeIds).then(onDone)}
        />
      )}
      {isChoosingCrew && (
        <OptionSheet
          title={t('schedules.members.moveTo')}
          options={listCrewOptions(assignment.crewCount)}
          value={undefined}
          onSelect={(value) => moveToCrew(Number(value))}
          onClose={() => setIsChoosingCrew(false)}
        />
      )}
    </>
  );
}
