import { contractTermsSchema } from '@workforce/domain/employees/contracts/schemas';
import { ProblemError } from '@workforce/domain/errors';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { LocalFile } from '../../../device/localFiles';
import type { Formatter } from '../../../i18n/useFormatter';

export const contractFormSchema = contractTermsSchema.safeExtend({
  file: z.custom<LocalFile | null>(),
});
export type ContractFormValues = z.infer<typeof contractFormSchema>;
export type ContractForm = UseFormReturn<ContractFormValues, unknown, ContractFormValues>;

/** Writes the dates of a `CONTRACT_OVERLAP` in the user's language. Other errors are unchanged. */
export function formatOverlapError(error: unknown, { formatDate }: Formatter): unknown {
  if (!(error instanceof ProblemError) || error.problem.code !== 'CONTRACT_OVERLAP') return error;

  const { start, end } = error.problem.parameters ?? {};
  return new ProblemError({
    ...error.problem,
    code: end ? 'CONTRACT_OVERLAP' : 'OPEN_CONTRACT_OVERLAP',
    parameters: { start: formatDate(String(start)), end: end ? formatDate(String(end)) : '' },
  });
}
