import { newDayAdjustmentSchema } from '@workforce/domain/attendance/adjustmentSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { RecordField } from '../../../ui/form/RecordField';
import { TextField } from '../../../ui/form/TextField';
import { TimeField } from '../../../ui/form/TimeField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { PlantSheet } from '../../projects/plants/PlantSheet';
import { useAdjustDay } from './queries';

/** For a day without a shift. */
export function DayAdjustmentFormScreen({ route }: ScreenProps<'DayAdjustmentForm'>): ReactNode {
  const { employeeId, employeeName, day } = route.params;
  const { t } = useTranslation();
  const { formatTime, formatWeekdayDate } = useFormatter();
  const adjustDay = useAdjustDay();
  const [firstStay, lastStay] = [day.periods[0], day.periods.at(-1)];
  const form = useZodForm(newDayAdjustmentSchema, {
    id: useNewRecordId(),
    employeeId,
    date: day.date,
    plantId: firstStay?.plantId ?? null,
    checkInTime: firstStay?.checkInAt ? formatTime(firstStay.checkInAt, firstStay.timeZone) : '',
    checkOutTime: lastStay?.checkOutAt ? formatTime(lastStay.checkOutAt, lastStay.timeZone) : '',
    reason: '',
  });

  return (
    <FormScreen
      title={t('attendance.adjustments.title')}
      subtitle={`${formatWeekdayDate(day.date)} · ${employeeName}`}
      form={form}
      onSubmit={adjustDay.mutateAsync}
    >
      <Section footnote={t('attendanceHistory.dayAdjustmentHint')}>
        {!firstStay && (
          <RecordField
            form={form}
            name="plantId"
            label={t('projects.plants.plant')}
            Sheet={PlantSheet}
          />
        )}
        <TimeField form={form} name="checkInTime" label={t('attendance.adjustments.checkInTime')} />
        <TimeField
          form={form}
          name="checkOutTime"
          label={t('attendance.adjustments.checkOutTime')}
        />
      </Section>
      <Section footnote={t('attendance.adjustments.reasonHint')}>
        <TextField
          form={form}
          name="reason"
          kind="note"
          label={t('attendance.adjustments.reason')}
        />
      </Section>
    </FormScreen>
  );
}
