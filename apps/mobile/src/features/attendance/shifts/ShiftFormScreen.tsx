import { shiftChangesSchema } from '@workforce/domain/attendance/shiftSchemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { getChangedFields } from '../../../ui/form/getChangedFields';
import { RecordField } from '../../../ui/form/RecordField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { PlantSheet } from '../../projects/plants/PlantSheet';
import { BreaksField } from './BreaksField';
import { OvertimeSummary } from './OvertimeSummary';
import { useSchedulePreview, useUpdateShift } from './queries';
import { ShiftHeaderRow } from './ShiftHeaderRow';
import { ShiftTimeFields } from './ShiftTimeFields';
import { WeekPreviewNotice } from './WeekPreviewNotice';

export function ShiftFormScreen({ route }: ScreenProps<'ShiftForm'>): ReactNode {
  const { shift } = route.params;
  const { t } = useTranslation();
  const updateShift = useUpdateShift(shift.id);
  const form = useZodForm(shiftChangesSchema, shift);
  const values = useWatch({ control: form.control });
  const weeks = useSchedulePreview({
    ...values,
    employeeIds: [shift.employeeId],
    startDate: values.date,
    endDate: values.date,
    replacedShiftId: shift.id,
  });

  return (
    <FormScreen
      title={t('attendance.shifts.edit')}
      form={form}
      summary={<OvertimeSummary weeks={weeks} />}
      onSubmit={(fields) => updateShift.mutateAsync(getChangedFields(shift, fields))}
    >
      <Section>
        <ShiftHeaderRow shift={shift} />
        <RecordField
          form={form}
          name="plantId"
          label={t('projects.plants.plant')}
          Sheet={PlantSheet}
          initialName={shift.plantName}
        />
        <DateField form={form} name="date" label={t('attendance.day.date')} />
      </Section>
      <ShiftTimeFields form={form} startName="start" endName="end" />
      <BreaksField form={form} />
      <WeekPreviewNotice weeks={weeks} />
    </FormScreen>
  );
}
