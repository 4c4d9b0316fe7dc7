import type { z } from 'zod';
import {
  ValidationError,
  type ErrorDescription,
  type ErrorParameters,
  type FieldErrors,
} from './errors';

/** Bounds the size of an error response, whatever the size of the input. */
const MAX_FIELD_ERROR_COUNT = 50;

export type ValidationResult<Output> =
  { value: Output; errors?: undefined } | { value?: undefined; errors: FieldErrors };

/** The options of a zod `refine` whose failure has its own error code. */
export function describeIssue(
  code: string,
  detail: string,
  options: { path?: string[]; parameters?: ErrorParameters } = {},
): z.core.$ZodCustomParams {
  return { error: detail, path: options.path, params: { code, parameters: options.parameters } };
}

/** A check of an object whose fields are each valid, from a function that forms and edits share. */
export function createFieldCheck<Value>(
  findErrors: (value: Value) => FieldErrors,
): z.core.CheckFn<Value> {
  return ({ value, issues }) => {
    if (issues.length > 0) return;
    for (const [field, { detail, ...params }] of Object.entries(findErrors(value))) {
      issues.push({ code: 'custom', input: value, path: [field], message: detail, params });
    }
  };
}

function mapIssueToError(issue: z.core.$ZodIssue): ErrorDescription {
  const detail = issue.message;
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { code: 'REQUIRED', detail: 'is required' };
  }
  switch (issue.code) {
    case 'custom':
      return { code: 'INVALID_VALUE', ...issue.params, detail };
    case 'too_small': {
      const codes: Record<string, string> = { string: 'TOO_SHORT', array: 'TOO_FEW' };
      const parameters = { minimum: Number(issue.minimum) };
      return { code: codes[issue.origin] ?? 'TOO_SMALL', detail, parameters };
    }
    case 'too_big': {
      const codes: Record<string, string> = { string: 'TOO_LONG', array: 'TOO_MANY' };
      const parameters = { maximum: Number(issue.maximum) };
      return { code: codes[issue.origin] ?? 'TOO_BIG', detail, parameters };
    }
    case 'invalid_format':
      return { code: issue.format === 'email' ? 'INVALID_EMAIL' : 'INVALID_VALUE', detail };
    default:
      return { code: 'INVALID_VALUE', detail };
  }
}

/** Validates a form, a request or an imported row, and keeps the first error of each field. */
export function validateInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): ValidationResult<Output> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };

  const errorsByPath = new Map<string, ErrorDescription>();
  for (const issue of result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT)) {
    const path = issue.path.join('.') || 'body';
    if (!errorsByPath.has(path)) errorsByPath.set(path, mapIssueToError(issue));
  }
  return { errors: Object.fromEntries(errorsByPath) };
}

/** Like `validateInput`, but throws a `ValidationError`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = validateInput(schema, input);
  if (result.errors) throw new ValidationError(result.errors);
  return result.value;
}

export function assertNoFieldErrors(errors: FieldErrors): void {
  if (Object.keys(errors).length > 0) throw new ValidationError(errors);
}
