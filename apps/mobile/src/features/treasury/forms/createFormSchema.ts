import { z } from 'zod';

function omitBlankFields(values: object): object {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => typeof value !== 'string' || value.trim() !== ''),
  );
}

/** Validates a form with a request's schema, in which an empty field is absent. */
export function createFormSchema<Values extends object, Output>(
  requestSchema: z.ZodType<Output>,
  getOverrides?: (values: Values) => object,
): z.ZodType<Output, Values> {
  return z
    .custom<Values>()
    .transform((values): unknown => ({ ...omitBlankFields(values), ...getOverrides?.(values) }))
    .pipe(requestSchema);
}
