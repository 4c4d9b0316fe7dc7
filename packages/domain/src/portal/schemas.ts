import { z } from 'zod';
import { sbcResponseSchema } from '../employees/sbcSchemas';
import { lineSchema } from '../payroll/lineSchemas';
import { periodDatesSchema, periodKinds, periodSchema } from '../payroll/periodSchemas';

/** An approved line with its period's dates and employer, and none of the period's totals. */
export const payslipSchema = lineSchema.extend({
  ...periodDatesSchema.shape,
  frequency: periodSchema.shape.frequency,
  kind: z.enum(periodKinds),
  employerName: z.string(),
  employerRfc: z.string(),
  employerReg: z.string(),
});
export type Payslip = z.infer<typeof payslipSchema>;

/** `derivation` is null for a line that pays no wages. */
export const lineSbcSchema = sbcResponseSchema.pick({ derivation: true });
export type LineSbc = z.infer<typeof lineSbcSchema>;
