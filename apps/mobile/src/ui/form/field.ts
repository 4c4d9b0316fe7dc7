import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** The props that every form field takes. */
export interface FieldProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
}
