import { z } from 'zod';

/** `Presunto` and `Definitivo` on SAT's list under article 69-B of the CFF. */
export const listedStatusSchema = z.enum(['presumed', 'definitive']);
export type ListedStatus = z.infer<typeof listedStatusSchema>;
