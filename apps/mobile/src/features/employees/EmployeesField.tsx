import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../ui/form/field';
import { PickerField } from '../../ui/form/PickerField';
import { EmployeeSelectionSheet } from './EmployeeSelectionSheet';

interface EmployeesFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  /** Offers only the employees without an account. */
  isUnlinkedOnly?: boolean;
}

/** A choice of many employees. The form value is the array of their ids. */
export function EmployeesField<Input extends FieldValues, Output>(
  props: EmployeesFieldProps<Input, Output>,
): ReactNode {
  const { form, name, label, hint, isUnlinkedOnly } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const selectedIds: string[] = field.value ?? [];
  const count = selectedIds.length;

  return (
    <PickerField
      label={label}
      hint={hint}
      icon="account-multiple-plus-outline"
      error={fieldState.error?.message}
      valueLabel={count > 0 ? t('employees.count', { count }) : undefined}
      renderPicker={(closePicker) => (
        <EmployeeSelectionSheet
          title={label}
          selectedIds={selectedIds}
          isUnlinkedOnly={isUnlinkedOnly}
          onChange={field.onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
