import { z } from 'zod';

/** Who set a record's status, and when. */
export function createStatusEventSchema<Status extends z.ZodType>(
  statusSchema: Status,
): z.ZodObject<{ status: Status; authorName: z.ZodNullable<z.ZodString>; at: z.ZodString }> {
  return z.object({ status: statusSchema, authorName: z.string().nullable(), at: z.string() });
}
