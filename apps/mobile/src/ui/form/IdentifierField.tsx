import {
  identifierSchemas,
  isLikelyTypo,
  type IdentifierKind,
} from '@workforce/domain/identifiers';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './field';
import { TextField } from './TextField';

interface IdentifierFieldProps<Input extends FieldValues, Output> extends FieldProps<
  Input,
  Output
> {
  kind: IdentifierKind;
  isNullable?: boolean;
}

/** An RFC, CURP, NSS or CLABE. A wrong check digit is a warning, and does not block saving. */
export function IdentifierField<Input extends FieldValues, Output>({
  kind,
  ...fieldProps
}: IdentifierFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const text = useWatch({ control: fieldProps.form.control, name: fieldProps.name });
  const identifier = identifierSchemas[kind].safeParse(text).data;
  return (
    <TextField
      {...fieldProps}
      kind={kind === 'nss' || kind === 'clabe' ? 'digits' : 'code'}
      warning={
        identifier && isLikelyTypo(kind, identifier) ? t('common.form.likelyTypo') : undefined
      }
    />
  );
}
