import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from './field';
import { OptionSheet, type DescribedOption } from './OptionSheet';
import { PickerField } from './PickerField';

interface SelectFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  options: DescribedOption<string>[];
}

/** A choice among a few fixed options. */
export function SelectField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  options,
}: SelectFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <PickerField
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      valueLabel={
        options.find((option) => option.value === field.value)?.label ?? field.value ?? undefined
      }
      renderPicker={(closePicker) => (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
