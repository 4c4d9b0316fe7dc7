import {
  newScheduleAssignmentSchema,
  type NewScheduleAssignment,
  type ScheduleAssignmentFields,
} from '@workforce/domain/attendance/schedules/assignmentSchemas';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../../device/hooks';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { useHasAccess } from '../../../companies/companyContext';
import { useToday } from '../../../companies/useToday';
import { PatternFields } from './PatternFields';
import { useCreateScheduleAssignment } from './queries';
import { TargetFields } from './TargetFields';
import { ValidityFields } from './ValidityFields';

export function NewScheduleScreen({
  route,
  navigation,
}: ScreenProps<'ScheduleAssignmentForm'>): ReactNode {
  const { plant } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const createAssignment = useCreateScheduleAssignment();
  // With every default given, the form's input has the type of its output.
  const form = useZodForm(newScheduleAssignmentSchema, {
    id: useNewRecordId(),
    projectId: '',
    employeeIds: [],
    plantId: plant?.id ?? '',
    patternId: '',
    crewCount: 1,
    startDate: useToday(),
    endDate: null,
    includesHolidays: false,
  }) as UseFormReturn<NewScheduleAssignment>;
  // react-hook-form's type does not accept a form with more fields.
  const sharedForm = form as unknown as UseFormReturn<ScheduleAssignmentFields>;

  async function saveAssignment(fields: NewScheduleAssignment): Promise<void> {
    const { id } = await createAssignment.mutateAsync(fields);
    navigation.replace('ScheduleAssignment', { assignmentId: id });
  }

  return (
    <FormScreen
      title={t('schedules.assignments.new')}
      form={form}
      submitLabel={t('schedules.assignments.submit')}
      isReadOnly={!canWrite}
      onSubmit={saveAssignment}
    >
      <TargetFields form={form} initialPlant={plant} />
      <PatternFields form={sharedForm} />
      <ValidityFields form={sharedForm} startedHint={t('schedules.assignments.inProgressHint')} />
    </FormScreen>
  );
}
