import { z } from 'zod';

/** Values that the app interpolates into the translation of an error code. */
const errorParametersSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ErrorParameters = z.infer<typeof errorParametersSchema>;

export const errorDescriptionSchema = z.object({
  /** Stable. The app translates it. */
  code: z.string(),
  /** Technical English, for developers. */
  detail: z.string(),
  parameters: errorParametersSchema.optional(),
});
export type ErrorDescription = z.infer<typeof errorDescriptionSchema>;

/** Keyed by field path, such as `rfc` or `accessLevels.payroll`. */
export type FieldErrors = Record<string, ErrorDescription>;

/** The body of every error response (RFC 9457). */
export const problemSchema = errorDescriptionSchema.extend({
  status: z.number(),
  errors: z.record(z.string(), errorDescriptionSchema).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** An expected failure. The server responds with its `problem`, and the app rethrows it. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.detail);
    this.problem = problem;
  }
}

export class UnauthorizedError extends ProblemError {
  constructor(code: string, detail: string) {
    super({ status: 401, code, detail });
  }
}

export class ForbiddenError extends ProblemError {
  constructor(detail: string) {
    super({ status: 403, code: 'FORBIDDEN', detail });
  }
}

export class NotFoundError extends ProblemError {
  constructor(entity: string, id: string) {
    super({ status: 404, code: 'NOT_FOUND', detail: `${entity} ${id} was not found` });
  }
}

export class BusinessRuleError extends ProblemError {
  constructor(code: string, detail: string, parameters?: ErrorParameters) {
    super({ status: 409, code, detail, parameters });
  }
}

export class DuplicateError extends ProblemError {
  /** `parameters` identifies the other record. */
  constructor(field: string, parameters?: ErrorParameters) {
    const detail = `another record has the same ${field}`;
    const description = { code: 'DUPLICATE', detail, parameters };
    super({ status: 409, ...description, errors: { [field]: description } });
  }
}

export class SizeLimitError extends ProblemError {
  constructor(code: string, detail: string, parameters?: ErrorParameters) {
    super({ status: 413, code, detail, parameters });
  }
}

export class ValidationError extends ProblemError {
  constructor(errors: FieldErrors) {
    const detail = Object.entries(errors)
      .map(([path, error]) => `${path}: ${error.detail}`)
      .join('; ');
    super({ status: 422, code: 'INVALID_INPUT', detail, errors });
  }
}

export class RateLimitError extends ProblemError {
  constructor(limitName: string, retryAfterSeconds: number) {
    super({
      status: 429,
      code: 'RATE_LIMITED',
      detail: `rate limit ${limitName} exceeded; retry after ${retryAfterSeconds} s`,
      parameters: { retryAfterSeconds },
    });
  }
}
