import { useNavigation } from '@react-navigation/native';
import type { Project } from '@workforce/domain/projects/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployeeSelectionSheet } from '../../employees/EmployeeSelectionSheet';
import type { AssignmentAction } from './queries';

interface AssignmentSheetProps {
  project: Project;
  action: AssignmentAction;
  onClose: () => void;
}

/** Chooses the employees. The next screen asks for the date. */
export function AssignmentSheet({ project, action, onClose }: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [employeeIds, setEmployeeIds] = useState<string[]>([]);

  function openForm(): void {
    onClose();
    navigation.navigate('BulkAssignmentForm', { project, action, employeeIds });
  }

  return (
    <EmployeeSelectionSheet
      title={t(`projects.${action}.title`)}
      projectId={action === 'unassign' ? project.id : undefined}
      selectedIds={employeeIds}
      action={{
        label: t('projects.assignments.continue'),
        isDisabled: employeeIds.length === 0,
        onPress: openForm,
      }}
      onChange={setEmployeeIds}
      onClose={onClose}
    />
  );
}
