import {
  correctionTypes,
  newCorrectionRequestSchema,
} from '@workforce/domain/attendance/corrections/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { RecordField } from '../../../ui/form/RecordField';
import { TextField } from '../../../ui/form/TextField';
import { TimeField } from '../../../ui/form/TimeField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { PlantSheet } from '../../projects/plants/PlantSheet';
import { useRequestCorrection } from './queries';

export function CorrectionFormScreen({ route }: ScreenProps<'CorrectionForm'>): ReactNode {
  const { day, shiftId } = route.params;
  const { t } = useTranslation();
  const { formatTime, formatWeekdayDate } = useFormatter();
  const requestCorrection = useRequestCorrection();

  const periods = day.periods.filter(({ shift }) => (shift?.id ?? null) === shiftId);
  const [firstPeriod, lastPeriod] = [periods[0], periods.at(-1)];
  const shift = firstPeriod?.shift;
  const recordedCheckIn =
    firstPeriod?.checkInAt && formatTime(firstPeriod.checkInAt, firstPeriod.timeZone);
  const recordedCheckOut =
    lastPeriod?.checkOutAt && formatTime(lastPeriod.checkOutAt, lastPeriod.timeZone);
  const hasShiftEnded = day.status === 'absent' || day.incidents.includes('missingCheckout');
  const isAbsence = shift && !recordedCheckIn && day.status !== 'excused' && day.status !== 'leave';

  const form = useZodForm(newCorrectionRequestSchema, {
    id: useNewRecordId(),
    date: day.date,
    shiftId: shiftId ?? undefined,
    plantId: firstPeriod?.plantId ?? null,
    type: 'worked',
    checkInTime: recordedCheckIn ?? shift?.start ?? null,
    checkOutTime: recordedCheckOut ?? ((hasShiftEnded && shift?.end) || null),
    reason: '',
  });
  const type = useWatch({ control: form.control, name: 'type' });

  return (
    <FormScreen
      title={t('corrections.request')}
      subtitle={formatWeekdayDate(day.date)}
      form={form}
      submitLabel={t('corrections.send')}
      onSubmit={requestCorrection.mutateAsync}
    >
      {isAbsence && (
        <ChoiceField
          form={form}
          name="type"
          label={t('attendance.adjustments.type')}
          options={correctionTypes.map((value) => ({
            value,
            label: t(`corrections.types.${value}`),
            description: t(`corrections.typeHints.${value}`),
          }))}
        />
      )}
      {type === 'worked' && (
        <Section footnote={t('corrections.timesHint')}>
          {!firstPeriod && (
            <RecordField
              form={form}
              name="plantId"
              label={t('projects.plants.plant')}
              Sheet={PlantSheet}
            />
          )}
          <TimeField
            form={form}
            name="checkInTime"
            label={t('attendance.adjustments.checkInTime')}
            hint={t('corrections.recorded', {
              record: recordedCheckIn ?? t('corrections.nothing'),
            })}
          />
          <TimeField
            form={form}
            name="checkOutTime"
            label={t('attendance.adjustments.checkOutTime')}
            hint={t('corrections.recorded', {
              record: recordedCheckOut ?? t('corrections.nothing'),
            })}
          />
        </Section>
      )}
      <Section footnote={t('corrections.reasonHint')}>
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
