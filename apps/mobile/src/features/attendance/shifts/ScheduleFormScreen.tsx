import {
  getDefaultSchedulePattern,
  hasFinishedShift,
  listScheduleDates,
} from '@workforce/domain/attendance/schedule';
import { scheduleSchema, type Schedule } from '@workforce/domain/attendance/shiftSchemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { RecordField } from '../../../ui/form/RecordField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { useCompany } from '../../companies/companyContext';
import { EmployeesField } from '../../employees/EmployeesField';
import { PlantSheet } from '../../projects/plants/PlantSheet';
import { useCurrentTime } from '../../../device/useCurrentTime';
import { BreaksField } from './BreaksField';
import { OvertimeSummary } from './OvertimeSummary';
import { useSchedulePreview, useScheduleShifts } from './queries';
import { ShiftTimeFields } from './ShiftTimeFields';
import { WeekdaysField } from './WeekdaysField';
import { WeekPreviewNotice } from './WeekPreviewNotice';

export function ScheduleFormScreen({ route }: ScreenProps<'ScheduleForm'>): ReactNode {
  const { date, plant, employee } = route.params;
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const { timeZone } = useCompany();
  const now = useCurrentTime();
  const scheduleShifts = useScheduleShifts();
  const form = useZodForm(scheduleSchema, {
    plantId: plant?.id,
    employeeIds: employee ? [employee.id] : [],
    breaks: [],
    ...getDefaultSchedulePattern(date, plant?.timeZone ?? timeZone, now),
    ...(employee && { endDate: date }),
  });
  const validSchedule = scheduleSchema.safeParse(useWatch({ control: form.control })).data;
  const shiftCount =
    validSchedule && listScheduleDates(validSchedule).length * validSchedule.employeeIds.length;
  const weeks = useSchedulePreview(validSchedule);

  async function saveSchedule(schedule: Schedule): Promise<void> {
    const { createdCount, skippedCount } = await scheduleShifts.mutateAsync(schedule);
    const messages = [t('attendance.schedule.created', { count: createdCount })];
    if (skippedCount > 0) messages.push(t('attendance.schedule.skipped', { count: skippedCount }));
    showMessage(messages.join(' '));
  }

  return (
    <FormScreen
      title={t('attendance.schedule.title')}
      form={form}
      summary={<OvertimeSummary weeks={weeks} />}
      submitLabel={shiftCount ? t('attendance.schedule.submit', { count: shiftCount }) : undefined}
      onSubmit={saveSchedule}
    >
      <Section>
        <RecordField
          form={form}
          name="plantId"
          label={t('projects.plants.plant')}
          Sheet={PlantSheet}
          initialName={plant?.name}
        />
        <EmployeesField form={form} name="employeeIds" label={t('common.sections.Employees')} />
      </Section>
      <ShiftTimeFields form={form} startName="start" endName="end" />
      <BreaksField form={form} />
      <Section>
        <DateField form={form} name="startDate" label={t('attendance.schedule.startDate')} />
        <DateField form={form} name="endDate" label={t('attendance.schedule.endDate')} />
        <WeekdaysField form={form} name="weekdays" label={t('attendance.schedule.weekdays')} />
      </Section>
      <WeekPreviewNotice weeks={weeks} />
      {validSchedule && hasFinishedShift(validSchedule, timeZone, now) && (
        <Notice tone="warning" message={t('attendance.schedule.finishedWarning')} />
      )}
    </FormScreen>
  );
}
