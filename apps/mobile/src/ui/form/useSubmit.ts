import { ProblemError } from '@workforce/domain/errors';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';

/**
 * Returns a function that validates the form and calls `onSubmit`. The server's field errors then
 * show at their fields, and any other error becomes the form's `root` error.
 */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): () => Promise<unknown> {
  const { translateCode, translateError } = useErrorTranslator();

  function showError(error: unknown): void {
    const serverErrors = error instanceof ProblemError ? error.problem.errors : undefined;
    const fieldErrors = Object.entries(serverErrors ?? {}).filter(
      ([path]) => form.getValues(path as Path<Input>) !== undefined,
    );
    for (const [path, fieldError] of fieldErrors) {
      form.setError(
        path as Path<Input>,
        { message: translateCode(fieldError) },
        { shouldFocus: true },
      );
    }
    if (fieldErrors.length === 0) form.setError('root', { message: translateError(error) });
  }

  return form.handleSubmit((values) => onSubmit(values).catch(showError));
}
