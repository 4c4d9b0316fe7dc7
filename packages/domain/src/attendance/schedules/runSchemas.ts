import { z } from 'zod';

/** One pass of the generator over some or all of a company's employees. */
export const runSchema = z.object({
  id: z.string(),
  status: z.enum(['queued', 'running', 'finished']),
  /** Zero until the run starts. */
  employeeCount: z.number(),
  processedCount: z.number(),
  createdCount: z.number(),
  deletedCount: z.number(),
  overlapCount: z.number(),
  requestedAt: z.string(),
});
export type ScheduleRun = z.infer<typeof runSchema>;

/** A shift that was not generated, because it would overlap another of the employee's. */
export const overlapSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  date: z.string(),
  /** The shift that it would overlap. Null if that one has just been deleted. */
  otherShiftId: z.string().nullable(),
});
export type ScheduleOverlap = z.infer<typeof overlapSchema>;
