import { ValidationError } from '@workforce/domain/errors';
import { validateInput } from '@workforce/domain/validation';
import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';
import { SerializedPage } from '../database/serializedPage';

export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (input) => {
    const { value, errors } = validateInput(compiledSchema, input);
    return errors ? { error: new ValidationError(errors) } : { value };
  };
};

/** Parsing drops every field that the response schema does not name. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (result) =>
    result instanceof SerializedPage ? result.json : JSON.stringify(compiledSchema.parse(result));
};
