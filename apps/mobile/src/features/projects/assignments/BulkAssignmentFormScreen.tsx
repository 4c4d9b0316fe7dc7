import { bulkAssignmentSchema } from '@workforce/domain/projects/assignmentSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useToday } from '../../companies/useToday';
import { useChangeAssignments } from './queries';

const formSchema = bulkAssignmentSchema.pick({ validFrom: true });

export function BulkAssignmentFormScreen({ route }: ScreenProps<'BulkAssignmentForm'>): ReactNode {
  const { project, action, employeeIds } = route.params;
  const { t } = useTranslation();
  const changeAssignments = useChangeAssignments(project.id, action);
  const form = useZodForm(formSchema, { validFrom: useToday() });

  return (
    <FormScreen
      title={t(`projects.${action}.title`)}
      submitLabel={t(`projects.${action}.submit`)}
      form={form}
      onSubmit={({ validFrom }) => changeAssignments.mutateAsync({ employeeIds, validFrom })}
    >
      <Section footnote={t(`projects.${action}.hint`, { name: project.name })}>
        <Row title={project.name} value={t('employees.count', { count: employeeIds.length })} />
        <DateField form={form} name="validFrom" label={t('employees.history.validFrom')} />
      </Section>
    </FormScreen>
  );
}
