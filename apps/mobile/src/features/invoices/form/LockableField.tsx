import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../../ui/form/field';
import { FieldMessage } from '../../../ui/form/FieldMessage';
import { FieldRow, type DescriptiveField } from '../FieldRow';
import type { FieldGroupProps, InvoiceFormInput, InvoiceFormValues } from './formSchema';

interface LockableFieldProps extends FieldGroupProps {
  name: DescriptiveField;
  children: (fieldProps: FieldProps<InvoiceFormInput, InvoiceFormValues>) => ReactNode;
}

/** The field that `children` renders or, while it is locked, its value as text. */
export function LockableField({
  form,
  findLockSource,
  name,
  children,
}: LockableFieldProps): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control, name });
  const lockSource = findLockSource(name);
  if (!lockSource) return children({ form, name, label: t(`invoices.fields.${name}`) });

  return (
    <>
      <FieldRow invoice={lockSource} name={name} />
      <FieldMessage error={errors[name]?.message} />
    </>
  );
}
