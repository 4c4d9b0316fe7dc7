import { z } from 'zod';
import { dateSchema } from '../calendar';
import { positiveMoneySchema } from '../money';

export const wageFieldsSchema = z.object({ validFrom: dateSchema, dailyWage: positiveMoneySchema });
export type WageFields = z.infer<typeof wageFieldsSchema>;

/** One entry of an employee's wage history. It applies until the next entry's `validFrom`. */
export const wageSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  validFrom: z.string(),
  dailyWage: z.string(),
});
export type Wage = z.infer<typeof wageSchema>;
