import {
  getDefaultBreak,
  MAX_BREAK_COUNT,
  type ShiftHours,
} from '@workforce/domain/attendance/breaks';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldMessage } from '../../../ui/form/FieldMessage';
import { SwitchField } from '../../../ui/form/SwitchField';
import { TextField } from '../../../ui/form/TextField';
import { TimeField } from '../../../ui/form/TimeField';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';

interface BreaksFieldProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
}

/** The sections that edit a form's `breaks`. */
export function BreaksField<Input extends Partial<ShiftHours>, Output>(
  props: BreaksFieldProps<Input, Output>,
): ReactNode {
  // react-hook-form cannot derive the paths of a generic form.
  const form = props.form as unknown as UseFormReturn<ShiftHours>;
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'breaks' });
  const { errors } = useFormState({ control: form.control, name: 'breaks' });

  return (
    <>
      {fields.map(({ id }, index) => (
        <Section key={id} title={t('attendance.breaks.title', { number: index + 1 })}>
          <TimeField
            form={form}
            name={`breaks.${index}.start`}
            label={t('attendance.breaks.start')}
          />
          <TextField
            form={form}
            name={`breaks.${index}.minutes`}
            kind="integer"
            label={t('attendance.breaks.minutes')}
          />
          <SwitchField
            form={form}
            name={`breaks.${index}.isPaid`}
            label={t('attendance.breaks.isPaid')}
            hint={t('attendance.breaks.isPaidHint')}
          />
          <Row
            tone="critical"
            icon="minus"
            title={t('attendance.breaks.remove')}
            onPress={() => remove(index)}
          />
        </Section>
      ))}
      <FieldMessage error={errors.breaks?.message ?? errors.breaks?.root?.message} />
      {fields.length < MAX_BREAK_COUNT && (
        <Section>
          <Row
            tone="info"
            icon="plus"
            title={t('attendance.breaks.add')}
            onPress={() => append(getDefaultBreak(form.getValues()), { shouldFocus: false })}
          />
        </Section>
      )}
    </>
  );
}
