import type { ScheduleAssignmentFields } from '@workforce/domain/attendance/schedules/assignmentSchemas';
import { addDays } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../../ui/form/DateField';
import { SwitchField, SwitchRow } from '../../../../ui/form/SwitchField';
import { Section } from '../../../../ui/layout/Section';
import { useToday } from '../../../companies/useToday';

const DEFAULT_DAY_COUNT = 28;

interface ValidityFieldsProps {
  form: UseFormReturn<ScheduleAssignmentFields>;
  /** Shown while the start date is today or earlier. */
  startedHint: string;
}

/** The days on which an assignment applies. */
export function ValidityFields({ form, startedHint }: ValidityFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const { field: endDate } = useController({ control: form.control, name: 'endDate' });
  const defaultEndDate = addDays(startDate > today ? startDate : today, DEFAULT_DAY_COUNT - 1);

  return (
    <Section>
      <DateField
        form={form}
        name="startDate"
        label={t('attendance.schedule.startDate')}
        hint={startDate <= today ? startedHint : undefined}
      />
      <SwitchRow
        label={t('schedules.assignments.hasEndDate')}
        value={endDate.value !== null}
        onChange={(hasEndDate) => endDate.onChange(hasEndDate ? defaultEndDate : null)}
      />
      {endDate.value !== null && (
        <DateField form={form} name="endDate" label={t('attendance.schedule.endDate')} />
      )}
      <SwitchField
        form={form}
        name="includesHolidays"
        label={t('schedules.assignments.includesHolidays')}
      />
    </Section>
  );
}
