import {
  BusinessRuleError,
  DuplicateError,
  ForbiddenError,
  NotFoundError,
  ProblemError,
  ValidationError,
  type Problem,
} from '@workforce/domain/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

/** Derives `employeeId` from PostgreSQL's default name `shifts_company_id_employee_id_fkey`. */
function getConstraintField({ constraint = '', table = '' }: pg.DatabaseError): string {
  const columns = constraint.slice(table.length).replace(/^_company_id|_(fkey|pkey|key|idx)$/g, '');
  return columns.slice(1).replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()) || 'id';
}

function mapDatabaseError(error: pg.DatabaseError): ProblemError | undefined {
  switch (error.code) {
    case '22003': // numeric_value_out_of_range: a sum or product of amounts that are each valid
      return new BusinessRuleError('AMOUNT_OUT_OF_RANGE', error.detail ?? error.message);
    case '23503': // foreign_key_violation
      return new ValidationError({
        [getConstraintField(error)]: {
          code: 'NOT_FOUND',
          detail: 'is not a record of this company',
        },
      });
    case '23505': // unique_violation
      return new DuplicateError(getConstraintField(error));
    case '40001': // serialization_failure
    case '40P01': // deadlock_detected
    case '55P03': // lock_not_available
      return new BusinessRuleError(
        'CONCURRENT_UPDATE',
        'a concurrent request changed the same rows; retry',
      );
    case '42501': // insufficient_privilege
      return new ForbiddenError(error.message);
    case 'P0001': // `raise exception 'CODE' using detail = …, hint = <parameters as JSON>`
      return new BusinessRuleError(
        error.message,
        error.detail ?? error.message,
        error.hint && JSON.parse(error.hint),
      );
    default:
      return undefined;
  }
}

function mapErrorToProblem(error: FastifyError): Problem | undefined {
  if (error instanceof ProblemError) return error.problem;
  if (error instanceof pg.DatabaseError) return mapDatabaseError(error)?.problem;

  const { statusCode = 500, message: detail } = error;
  if (statusCode === 400) return { status: 422, code: 'INVALID_INPUT', detail };
  if (statusCode === 413) return { status: 413, code: 'TOO_LARGE', detail };
  if (statusCode < 500) return { status: statusCode, code: 'INVALID_REQUEST', detail };
  return undefined;
}

function sendProblem(reply: FastifyReply, problem: Problem): void {
  const retryAfterSeconds = problem.parameters?.retryAfterSeconds;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = mapErrorToProblem(error);
  if (!problem) request.log.error(error);
  sendProblem(
    reply,
    problem ?? { status: 500, code: 'INTERNAL_ERROR', detail: `request ${request.id} failed` },
  );
}

export function handleUnknownRoute(request: FastifyRequest, reply: FastifyReply): void {
  sendProblem(reply, new NotFoundError('route', `${request.method} ${request.url}`).problem);
}
