import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

/** Says beside the submit button why nothing was saved: the field at fault may be out of view. */
export function FormError<Input extends FieldValues, Output>({
  form,
}: {
  form: UseFormReturn<Input, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  if (Object.keys(errors).length === 0) return null;
  return <Notice tone="critical" message={errors.root?.message ?? t('common.form.checkFields')} />;
}
