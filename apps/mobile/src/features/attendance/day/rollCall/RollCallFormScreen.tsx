import { getScheduledInstant, listTimeTypes } from '@workforce/domain/attendance/day/rollCallRules';
import {
  rollCallSchema,
  type RollCall,
  type RollCallTimeType,
} from '@workforce/domain/attendance/day/rollCallSchemas';
import { getPlantShiftKey } from '@workforce/domain/attendance/day/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../../../device/useCurrentTime';
import { useFormatter } from '../../../../i18n/useFormatter';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { ChoiceField } from '../../../../ui/form/ChoiceField';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { TimeField } from '../../../../ui/form/TimeField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { Notice } from '../../../../ui/Notice';
import { useAttendanceFormatter } from '../../useAttendanceFormatter';
import { useRecordRollCall } from './queries';

/** The second step of a roll call: the time. It is also the confirmation, since check-ins are final. */
export function RollCallFormScreen({ route, navigation }: ScreenProps<'RollCallForm'>): ReactNode {
  const { plantShift, kind, shiftIds } = route.params;
  const key = getPlantShiftKey(plantShift);
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { formatShift } = useAttendanceFormatter();
  const { showMessage } = useFeedback();
  const now = useCurrentTime();
  const recordRollCall = useRecordRollCall();
  const form = useZodForm(rollCallSchema, {
    ...key,
    kind,
    shiftIds,
    timeType: 'scheduled',
    time: null,
  });
  const timeType = useWatch({ control: form.control, name: 'timeType' });

  function describeTimeType(value: RollCallTimeType): { label: string; description: string } {
    const scheduledInstant = getScheduledInstant(plantShift, kind);
    const name = value === 'scheduled' && now < scheduledInstant ? 'early' : value;
    const instant = name === 'scheduled' ? scheduledInstant : now;
    const time = formatTime(instant.toISOString(), plantShift.timeZone);
    return {
      label: t(`attendanceDay.rollCall.times.${kind}.${name}.label`, { time }),
      description: t(`attendanceDay.rollCall.times.${kind}.${name}.description`),
    };
  }

  async function saveRollCall(rollCall: RollCall): Promise<void> {
    const { recordedCount, skippedCount } = await recordRollCall.mutateAsync(rollCall);
    const messages = [
      recordedCount > 0 && t(`attendanceDay.rollCall.recorded.${kind}`, { count: recordedCount }),
      skippedCount > 0 && t('attendanceDay.rollCall.skipped', { count: skippedCount }),
    ];
    showMessage(messages.filter(Boolean).join(' '));
    navigation.popTo('PlantShift', key);
  }

  return (
    <FormScreen
      title={t(`attendanceDay.rollCall.timeTitles.${kind}`)}
      subtitle={`${formatShift(plantShift)} · ${plantShift.plantName}`}
      form={form}
      submitLabel={t(`attendanceDay.rollCall.submit.${kind}`, { count: shiftIds.length })}
      onSubmit={saveRollCall}
    >
      <ChoiceField
        form={form}
        name="timeType"
        label={t('attendanceDay.rollCall.timeQuestion')}
        options={listTimeTypes(plantShift, kind, now).map((value) => ({
          value,
          ...describeTimeType(value),
        }))}
      />
      {timeType === 'typed' && (
        <Section>
          <TimeField form={form} name="time" label={t('attendanceDay.rollCall.time')} />
        </Section>
      )}
      <Notice tone="neutral" message={t('attendanceDay.rollCall.finalNotice')} />
    </FormScreen>
  );
}
