import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../ui/form/TextField';

export function FeeField<Input extends FieldValues, Output>(
  props: Pick<TextFieldProps<Input, Output>, 'form' | 'name' | 'unit'>,
): ReactNode {
  const { t } = useTranslation();
  return <TextField {...props} kind="decimal" label={t('treasury.fee')} />;
}
