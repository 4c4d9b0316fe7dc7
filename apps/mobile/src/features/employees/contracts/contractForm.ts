import { contractTermsSchema } from '@workforce/domain/employees/contracts/schemas';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { LocalFile } from '../../../device/localFiles';

export const contractFormSchema = contractTermsSchema.safeExtend({
  file: z.custom<LocalFile | null>(),
});
export type ContractFormValues = z.infer<typeof contractFormSchema>;
export type ContractForm = UseFormReturn<ContractFormValues, unknown, ContractFormValues>;
