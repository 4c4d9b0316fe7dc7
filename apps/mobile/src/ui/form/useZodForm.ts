import { validateInput } from '@workforce/domain/validation';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';

/** A form validated by the schema that the server uses too, with errors in the user's language. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { translateCode } = useErrorTranslator();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver(input) {
      const result = validateInput(schema, input);
      if (!result.errors) return { values: result.value, errors: {} };

      const errors = {};
      for (const [path, error] of Object.entries(result.errors)) {
        set(errors, path, { type: error.code, message: translateCode(error) });
      }
      return { values: {}, errors };
    },
  });
}
