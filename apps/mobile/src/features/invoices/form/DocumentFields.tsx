import { paymentMethodSchema, type InvoiceType } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../ui/form/DateField';
import { SelectField } from '../../../ui/form/SelectField';
import { SwitchField } from '../../../ui/form/SwitchField';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/layout/Section';
import { DueDateField } from './DueDateField';
import type { FieldGroupProps } from './formSchema';
import { LockableField } from './LockableField';

interface DocumentFieldsProps extends FieldGroupProps {
  type: InvoiceType;
  canBeDraft: boolean;
}

export function DocumentFields({ type, canBeDraft, ...props }: DocumentFieldsProps): ReactNode {
  const { form } = props;
  const { t } = useTranslation();
  const uuid = useWatch({ control: form.control, name: 'uuid' });
  const paymentMethods = paymentMethodSchema.options.map((value) => ({
    value,
    label: value,
    description: t(`invoices.form.paymentMethods.${value}`),
  }));

  return (
    <Section title={t(`invoices.types.${type}`)}>
      <LockableField {...props} name="uuid">
        {(fieldProps) => (
          <TextField
            {...fieldProps}
            kind="code"
            isNullable
            hint={canBeDraft && !uuid ? t('invoices.form.uuidHint') : undefined}
          />
        )}
      </LockableField>
      {canBeDraft && uuid && (
        <SwitchField
          form={form}
          name="isStamped"
          label={t('invoices.statuses.stamped')}
          hint={t('invoices.form.stampedHint')}
        />
      )}
      <LockableField {...props} name="folio">
        {(fieldProps) => <TextField {...fieldProps} kind="code" isNullable />}
      </LockableField>
      <LockableField {...props} name="issueDate">
        {(fieldProps) => <DateField {...fieldProps} />}
      </LockableField>
      {type === 'invoice' && (
        <LockableField {...props} name="paymentMethod">
          {(fieldProps) => <SelectField {...fieldProps} options={paymentMethods} />}
        </LockableField>
      )}
      {type === 'invoice' && <DueDateField form={form} />}
      <TextField
        form={form}
        name="description"
        kind="note"
        isNullable
        label={t('invoices.fields.description')}
      />
    </Section>
  );
}
