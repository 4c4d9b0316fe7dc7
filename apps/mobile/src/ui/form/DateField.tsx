import type { LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useFormatter } from '../../i18n/useFormatter';
import { DatePicker } from './DatePicker';
import type { FieldProps } from './field';
import { PickerField } from './PickerField';

interface DateFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  /** The last date that the picker offers. */
  maximumDate?: LocalDate;
  warning?: string;
}

/** The form value is a `YYYY-MM-DD` string. */
export function DateField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  maximumDate,
  warning,
}: DateFieldProps<Input, Output>): ReactNode {
  const { formatDate } = useFormatter();
  const { field, fieldState } = useController({ control: form.control, name });
  const value: LocalDate | undefined = field.value || undefined;

  return (
    <PickerField
      label={label}
      hint={hint}
      warning={warning}
      icon="calendar-blank-outline"
      error={fieldState.error?.message}
      valueLabel={value && formatDate(value)}
      renderPicker={(closePicker) => (
        <DatePicker
          label={label}
          value={value}
          maximumDate={maximumDate}
          onSelect={field.onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
