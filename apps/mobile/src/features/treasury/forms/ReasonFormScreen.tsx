import { reversalSchema } from '@workforce/domain/treasury/transactionSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Confirmation } from '../../../ui/feedback/feedbackContext';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';

interface ReasonFormScreenProps {
  title: string;
  confirmation: Confirmation;
  isReadOnly: boolean;
  onSubmit: (reason: string) => Promise<unknown>;
  /** The record, shown above the field. */
  children: ReactNode;
}

/** Asks for the reason of a rejection or a reversal. */
export function ReasonFormScreen(props: ReasonFormScreenProps): ReactNode {
  const { title, confirmation, isReadOnly, onSubmit, children } = props;
  const { t } = useTranslation();
  const form = useZodForm(reversalSchema, { reason: '' });
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={confirmation.confirmLabel}
      isReadOnly={isReadOnly}
      getConfirmation={() => ({ ...confirmation, isDestructive: true })}
      onSubmit={({ reason }) => onSubmit(reason)}
    >
      {children}
      <Section>
        <TextField form={form} name="reason" kind="note" label={t('treasury.reason')} />
      </Section>
    </FormScreen>
  );
}
