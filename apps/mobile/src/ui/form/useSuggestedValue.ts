import { useEffect, useRef } from 'react';
import type { FieldPath, FieldValues, PathValue, UseFormReturn } from 'react-hook-form';

/** Keeps a field at `suggestion`, until the user enters another value. */
export function useSuggestedValue<Input extends FieldValues, Output, Name extends FieldPath<Input>>(
  form: UseFormReturn<Input, unknown, Output>,
  name: Name,
  suggestion: PathValue<Input, Name>,
): void {
  const { getValues, setValue, clearErrors } = form;
  const appliedValueRef = useRef(getValues(name));

  useEffect(() => {
    const value = getValues(name);
    if (value !== '' && value !== appliedValueRef.current) return;
    appliedValueRef.current = suggestion;
    setValue(name, suggestion);
    clearErrors(name);
  }, [getValues, setValue, clearErrors, name, suggestion]);
}
