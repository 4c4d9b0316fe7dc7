import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../ui/form/field';
import { OptionSheet } from '../../../ui/form/OptionSheet';
import { PickerField } from '../../../ui/form/PickerField';

interface DayCountFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  minimum: number;
  maximum: number;
  formatDayCount: (dayCount: number) => string;
}

/** A choice of a number of days, which may be negative: a numeric keypad has no minus sign. */
export function DayCountField<Input extends FieldValues, Output>(
  props: DayCountFieldProps<Input, Output>,
): ReactNode {
  const { form, name, label, hint, minimum, maximum, formatDayCount } = props;
  const { field } = useController({ control: form.control, name });
  const options = Array.from({ length: maximum - minimum + 1 }, (_, index) => ({
    value: String(minimum + index),
    label: formatDayCount(minimum + index),
  }));

  return (
    <PickerField
      label={label}
      hint={hint}
      valueLabel={formatDayCount(field.value)}
      renderPicker={(closePicker) => (
        <OptionSheet
          title={label}
          options={options}
          value={String(field.value)}
          onSelect={(value) => field.onChange(Number(value))}
          onClose={closePicker}
        />
      )}
    />
  );
}
