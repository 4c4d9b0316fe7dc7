import type { Project } from '@workforce/domain/projects/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../ui/feedback/feedbackContext';
import { EmployeeSelectionSheet } from '../employees/EmployeeSelectionSheet';
import { useChangeAssignments, type AssignmentAction } from './queries';

interface AssignmentSheetProps {
  project: Project;
  action: AssignmentAction;
  onClose: () => void;
}

export function AssignmentSheet({ project, action, onClose }: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const changeAssignments = useChangeAssignments(project.id, action);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isUnassigning = action === 'unassign';
  const label = t(`projects.${action}.submit`);

  async function saveAssignments(): Promise<void> {
    // The employees' previous projects are overwritten, so one action cannot undo this.
    const isConfirmed = await requestConfirmation({
      title: t(`projects.${action}.confirmTitle`, { count: selectedIds.length }),
      message: t(`projects.${action}.confirmMessage`, { name: project.name }),
      confirmLabel: label,
      isDestructive: isUnassigning,
    });
    if (!isConfirmed) return;
    await changeAssignments.mutateAsync(selectedIds);
    onClose();
  }

  return (
    <EmployeeSelectionSheet
      title={t(`projects.${action}.title`)}
      projectId={isUnassigning ? project.id : undefined}
      selectedIds={selectedIds}
      action={{
        label,
        isDestructive: isUnassigning,
        isDisabled: selectedIds.length === 0,
        requiresConnection: true,
        onPress: saveAssignments,
      }}
      onChange={setSelectedIds}
      onClose={onClose}
    />
  );
}
