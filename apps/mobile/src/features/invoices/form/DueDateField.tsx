import { addDays } from '@workforce/domain/calendar';
import { rfcSchema } from '@workforce/domain/identifiers';
import { DEFAULT_PAYMENT_TERM_DAYS } from '@workforce/domain/invoices/counterparties/schemas';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { DatePicker } from '../../../ui/form/DatePicker';
import { PickerField } from '../../../ui/form/PickerField';
import { useCounterparties } from '../counterparties/queries';
import type { FieldGroupProps } from './formSchema';

/** Until the user picks a date, it shows the one that the server will take from the terms. */
export function DueDateField({ form: { control } }: Pick<FieldGroupProps, 'form'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'dueDate' });
  const [direction, rfcText, name, issueDate] = useWatch({
    control,
    name: ['direction', 'counterpartyRfc', 'counterpartyName', 'issueDate'],
  });

  const rfc = rfcSchema.safeParse(rfcText).data;
  const matches = useCounterparties({ direction, search: rfc }, Boolean(rfc) && !field.value).data;
  // Many counterparties share a generic RFC, which is therefore not their key.
  const counterparty = matches?.find(
    (match) => match.key === rfc || (match.rfc === rfc && match.name === name),
  );
  const count = counterparty?.paymentTermDays ?? DEFAULT_PAYMENT_TERM_DAYS;
  const dueDate = field.value ?? addDays(issueDate, count);
  const label = t('invoices.fields.dueDate');

  return (
    <PickerField
      label={label}
      icon="calendar-blank-outline"
      valueLabel={[
        formatDate(dueDate),
        !field.value && t('invoices.counterparties.termDays', { count }),
      ]
        .filter(Boolean)
        .join(' · ')}
      error={fieldState.error?.message}
      renderPicker={(closePicker) => (
        <DatePicker label={label} value={dueDate} onSelect={field.onChange} onClose={closePicker} />
      )}
    />
  );
}
