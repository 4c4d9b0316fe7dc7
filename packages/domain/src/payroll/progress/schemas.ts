import { z } from 'zod';

/** In lines. Once all are done, they are being saved. */
const calculationProgressSchema = z.object({
  doneCount: z.number(),
  totalCount: z.number(),
});
export type CalculationProgress = z.infer<typeof calculationProgressSchema>;

/** `progress` is null unless the calculation or export is running. */
export const progressResponseSchema = z.object({ progress: calculationProgressSchema.nullable() });
export type ProgressResponse = z.infer<typeof progressResponseSchema>;
