import { monthSchema } from '@workforce/domain/compliance/months';
import { companyParamsSchema } from '../../http/api';

export const monthParamsSchema = companyParamsSchema.extend({ month: monthSchema });

/** A month's figures come from several queries, which must see the same payments. */
export const snapshotReadConfig = {
  access: { invoices: 'read' },
  isolationLevel: 'repeatable read',
} as const;
