import { expect, it } from 'vitest';
import { z } from 'zod';
import { createTextSchema } from './text';
import { describeIssue, validateInput } from './validation';

const schema = z.object({ name: createTextSchema(5) });

it.each([undefined, null, '', '   '])('reports REQUIRED for %j', (name) => {
  expect(validateInput(schema, { name }).errors.name.code).toBe('REQUIRED');
});

it('reports the maximum of a text that is too long', () => {
  const { errors } = validateInput(schema, { name: 'abcdef' });

  expect(errors.name).toMatchObject({ code: 'TOO_LONG', parameters: { maximum: 5 } });
});

it('rejects a NUL character, which PostgreSQL cannot store', () => {
  expect(validateInput(schema, { name: 'a\0b' }).errors.name.code).toBe('INVALID_CHARACTERS');
});

it('reports the code of a refinement at its path', () => {
  const rangeSchema = z
    .object({ start: z.number(), end: z.number() })
    .refine(
      ({ start, end }) => start <= end,
      describeIssue('END_BEFORE_START', 'is before start', { path: ['end'] }),
    );

  expect(validateInput(rangeSchema, { start: 2, end: 1 }).errors.end.code).toBe('END_BEFORE_START');
});

it('reports at most 50 errors', () => {
  const { errors } = validateInput(z.array(z.string()), Array(1000).fill(1));

  expect(Object.keys(errors)).toHaveLength(50);
});
