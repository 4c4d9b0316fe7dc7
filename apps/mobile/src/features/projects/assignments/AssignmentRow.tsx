import type { LocalDate } from '@workforce/domain/calendar';
import { assignmentWriteRule, type Assignment } from '@workforce/domain/projects/assignmentSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { DeleteButton } from '../../../ui/DeleteButton';
import { Row } from '../../../ui/layout/Row';
import { useHasAccess } from '../../companies/companyContext';
import { ValidityChip } from '../../employees/ValidityChip';
import { useRemoveAssignment } from './queries';

interface AssignmentRowProps {
  assignment: Assignment;
  currentValidFrom: LocalDate | null;
}

export function AssignmentRow({ assignment, currentValidFrom }: AssignmentRowProps): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess(assignmentWriteRule);
  const removeAssignment = useRemoveAssignment();
  const name = assignment.projectName ?? t('employees.noProject');
  const date = useFormatter().formatDate(assignment.validFrom);

  return (
    <Row
      title={name}
      subtitle={t('employees.history.from', { date })}
      trailing={
        <DeleteButton
          label={t('employees.history.remove')}
          title={t('projects.assignments.removeTitle')}
          message={t('projects.assignments.removeMessage', { name, date })}
          isDisabled={!canWrite}
          onDelete={() => removeAssignment.mutateAsync(assignment)}
        />
      }
    >
      <ValidityChip validFrom={assignment.validFrom} currentValidFrom={currentValidFrom} />
    </Row>
  );
}
