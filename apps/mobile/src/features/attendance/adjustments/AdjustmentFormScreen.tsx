import {
  adjustmentTypes,
  newAdjustmentSchema,
} from '@workforce/domain/attendance/adjustmentSchemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { TimeField } from '../../../ui/form/TimeField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { ShiftHeaderRow } from '../shifts/ShiftHeaderRow';
import { useCurrentTime } from '../../../device/useCurrentTime';
import { useAdjustShift } from './queries';

export function AdjustmentFormScreen({ route }: ScreenProps<'AdjustmentForm'>): ReactNode {
  const { shift } = route.params;
  const { checkInAt, checkOutAt, timeZone } = shift;
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const adjustShift = useAdjustShift(shift.id);
  const defaultCheckOutTime = useCurrentTime() >= new Date(shift.endsAt) ? shift.end : null;
  const form = useZodForm(newAdjustmentSchema, {
    id: useNewRecordId(),
    type: 'worked',
    checkInTime: checkInAt ? formatTime(checkInAt, timeZone) : shift.start,
    checkOutTime: checkOutAt ? formatTime(checkOutAt, timeZone) : defaultCheckOutTime,
    reason: '',
  });
  const [type, checkOutTime] = useWatch({ control: form.control, name: ['type', 'checkOutTime'] });

  return (
    <FormScreen
      title={t('attendance.adjustments.title')}
      form={form}
      onSubmit={adjustShift.mutateAsync}
    >
      <Section>
        <ShiftHeaderRow shift={shift} />
      </Section>
      <ChoiceField
        form={form}
        name="type"
        label={t('attendance.adjustments.type')}
        options={adjustmentTypes.map((value) => ({
          value,
          label: t(`attendance.adjustments.types.${value}`),
          description: t(`attendance.adjustments.effects.${value}`),
        }))}
      />
      {type === 'worked' && (
        <Section>
          <TimeField
            form={form}
            name="checkInTime"
            label={t('attendance.adjustments.checkInTime')}
          />
          <TimeField
            form={form}
            name="checkOutTime"
            label={t('attendance.adjustments.checkOutTime')}
          />
          {checkOutTime && (
            <Button
              variant="text"
              label={t('attendance.adjustments.clearCheckOutTime')}
              onPress={() => form.setValue('checkOutTime', null, { shouldValidate: true })}
            />
          )}
        </Section>
      )}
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
