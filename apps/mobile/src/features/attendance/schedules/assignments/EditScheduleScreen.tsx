import {
  editedAssignmentSchema,
  type ScheduleAssignmentFields,
} from '@workforce/domain/attendance/schedules/assignmentSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import type { Confirmation } from '../../../../ui/feedback/feedbackContext';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { getChangedFields } from '../../../../ui/form/getChangedFields';
import { RecordField } from '../../../../ui/form/RecordField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { PlantSheet } from '../../../projects/plants/PlantSheet';
import { PatternFields } from './PatternFields';
import { useUpdateScheduleAssignment } from './queries';
import { ValidityFields } from './ValidityFields';

export function EditScheduleScreen({ route }: ScreenProps<'ScheduleAssignmentEdit'>): ReactNode {
  const { assignment } = route.params;
  const { t } = useTranslation();
  const updateAssignment = useUpdateScheduleAssignment(assignment.id);
  const form = useZodForm(editedAssignmentSchema, assignment);

  function getConfirmation({ crewCount }: ScheduleAssignmentFields): Confirmation | undefined {
    if (crewCount === assignment.crewCount) return undefined;
    return {
      title: t('schedules.crews.splitTitle'),
      message: t('schedules.crews.splitMessage'),
      confirmLabel: t('common.save'),
    };
  }

  return (
    <FormScreen
      title={t('schedules.assignments.edit')}
      form={form}
      getConfirmation={getConfirmation}
      onSubmit={(fields) => updateAssignment.mutateAsync(getChangedFields(assignment, fields))}
    >
      <Section footnote={t('schedules.futureOnly')}>
        <RecordField
          form={form}
          name="plantId"
          label={t('projects.plants.plant')}
          Sheet={PlantSheet}
          initialName={assignment.plantName}
        />
      </Section>
      <PatternFields form={form} initialPattern={assignment.pattern} />
      <ValidityFields form={form} startedHint={t('schedules.assignments.cycleStartHint')} />
    </FormScreen>
  );
}
