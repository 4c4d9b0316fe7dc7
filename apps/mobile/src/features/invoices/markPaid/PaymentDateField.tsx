import type { LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { DatePicker } from '../../../ui/form/DatePicker';
import { PickerField } from '../../../ui/form/PickerField';
import { useToday } from '../../companies/useToday';

interface PaymentDateFieldProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function PaymentDateField({ date, onChange }: PaymentDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const label = t('invoices.markPaid.date');
  return (
    <PickerField
      label={label}
      icon="calendar-blank-outline"
      valueLabel={formatDate(date)}
      renderPicker={(closePicker) => (
        <DatePicker
          label={label}
          value={date}
          maximumDate={today}
          onSelect={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
