import { clampToEmployment } from '@workforce/domain/employees/employment';
import { assignmentWriteRule } from '@workforce/domain/projects/assignmentSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { AssignmentRow } from './AssignmentRow';
import { useAssignments } from './queries';

export function AssignmentHistoryScreen({
  route,
  navigation,
}: ScreenProps<'AssignmentHistory'>): ReactNode {
  const { employee } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess(assignmentWriteRule);
  const currentDate = clampToEmployment(employee, useToday());
  const query = useAssignments(employee.id);
  const currentValidFrom = query.data?.find(({ validFrom }) => validFrom <= currentDate)?.validFrom;

  return (
    <Screen
      title={t('projects.assignments.history')}
      subtitle={employee.name}
      footer={
        <Button
          label={t('projects.assignments.change')}
          isDisabled={!canWrite}
          onPress={() => navigation.navigate('AssignmentForm', { employee })}
        />
      }
    >
      <PagedList
        query={query}
        emptyState={<EmptyState icon="factory" title={t('projects.assignments.empty')} />}
        renderRow={(assignment) => (
          <AssignmentRow assignment={assignment} currentValidFrom={currentValidFrom ?? null} />
        )}
      />
    </Screen>
  );
}
