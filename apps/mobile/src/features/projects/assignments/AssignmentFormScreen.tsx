import { clampToEmployment } from '@workforce/domain/employees/employment';
import { assignmentFieldsSchema } from '@workforce/domain/projects/assignmentSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useToday } from '../../companies/useToday';
import { ProjectField } from '../ProjectField';
import { useSetAssignment } from './queries';

export function AssignmentFormScreen({ route }: ScreenProps<'AssignmentForm'>): ReactNode {
  const { employee } = route.params;
  const { t } = useTranslation();
  const setAssignment = useSetAssignment(employee.id);
  const form = useZodForm(assignmentFieldsSchema, {
    projectId: employee.projectId,
    validFrom: clampToEmployment(employee, useToday()),
  });

  return (
    <FormScreen
      title={t('projects.assignments.change')}
      subtitle={employee.name}
      form={form}
      onSubmit={(fields) => setAssignment.mutateAsync(fields)}
    >
      <Section>
        <ProjectField form={form} name="projectId" initialName={employee.projectName} />
        <DateField form={form} name="validFrom" label={t('employees.history.validFrom')} />
      </Section>
    </FormScreen>
  );
}
