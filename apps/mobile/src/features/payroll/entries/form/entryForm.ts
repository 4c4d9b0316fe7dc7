import type { ManualConcept, Recurrence } from '@workforce/domain/payroll/entries/conceptRules';
import type { EntryBatch, entryBatchSchema } from '@workforce/domain/payroll/entries/schemas';
import { listAllowedFields, optionalFieldNames } from '@workforce/domain/payroll/entries/terms';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type EntryForm = UseFormReturn<z.input<typeof entryBatchSchema>, unknown, EntryBatch>;

/** Also empties the fields that the form then no longer shows. */
export function setEntryKind(
  form: EntryForm,
  concept: ManualConcept,
  recurrence: Recurrence,
): void {
  const allowedNames = listAllowedFields(concept, recurrence);
  for (const name of optionalFieldNames) {
    if (!allowedNames.includes(name)) form.setValue(name, null);
  }
  form.setValue('concept', concept, { shouldDirty: true });
  form.setValue('recurrence', recurrence, { shouldDirty: true });
  form.clearErrors();
}
