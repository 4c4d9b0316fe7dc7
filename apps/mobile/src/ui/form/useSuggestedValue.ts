import { useEffect, useRef } from 'react';
import type { FieldPath, FieldValues, PathValue, UseFormReturn } from 'react-hook-form';

/** Fills a text field with each new `suggestion`, unless the field holds a value of the user's. */
export function useSuggestedValue<Input extends FieldValues, Output, Name extends FieldPath<Input>>(
  form: UseFormReturn<Input, unknown, Output>,
  name: Name,
  suggestion: PathValue<Input, Name>,
): void {
  const { getValues, setValue, clearErrors } = form;
  // An initial value that equals the first suggestion follows the later ones.
  const appliedValueRef = useRef<unknown>(suggestion);

  useEffect(() => {
    const value = getValues(name);
    if (value !== '' && value !== appliedValueRef.current) return;
    appliedValueRef.current = suggestion;
    setValue(name, suggestion);
    clearErrors(name);
  }, [getValues, setValue, clearErrors, name, suggestion]);
}
