import { useState, type ComponentType, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { NamedRecord, RecordChoiceProps } from '../query/RecordSheet';
import type { FieldProps } from './field';
import { PickerField } from './PickerField';

interface RecordFieldProps<Input extends FieldValues, Output, Item> extends FieldProps<
  Input,
  Output
> {
  /** A feature's sheet, such as `PlantSheet`. */
  Sheet: ComponentType<RecordChoiceProps<Item>>;
  /** The name of the record that the form starts with. */
  initialName?: string | null;
  /** Adds an option that sets the form value to null. */
  nullLabel?: string;
}

/** A searchable choice of one record. The form value is the record's id. */
export function RecordField<Input extends FieldValues, Output, Item extends NamedRecord>(
  props: RecordFieldProps<Input, Output, Item>,
): ReactNode {
  const { form, name, label, hint, Sheet, initialName, nullLabel } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const [selectedName, setSelectedName] = useState<string>();

  function selectItem(item: Item | null): void {
    setSelectedName(item?.name);
    field.onChange(item?.id ?? null);
  }

  return (
    <PickerField
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      valueLabel={field.value ? (selectedName ?? initialName ?? undefined) : nullLabel}
      renderPicker={(closePicker) => (
        <Sheet
          selectedId={field.value}
          nullLabel={nullLabel}
          onSelect={selectItem}
          onClose={closePicker}
        />
      )}
    />
  );
}
