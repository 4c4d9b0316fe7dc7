import type { LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { DatePicker } from '../../../ui/form/DatePicker';
import { PickerField } from '../../../ui/form/PickerField';
import type { SettlementFormReturn } from './useSettlementForm';

interface PaidThroughFieldProps {
  form: SettlementFormReturn;
  /** Shown until the user chooses a date. It stays out of the form, so it follows the termination. */
  assumedDate: LocalDate;
}

export function PaidThroughField({ form, assumedDate }: PaidThroughFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { field } = useController({ control: form.control, name: 'paidThroughDate' });
  const date = field.value ?? assumedDate;
  const label = t('payrollSettlements.paidThroughDate');
  return (
    <PickerField
      label={label}
      icon="calendar-blank-outline"
      warning={field.value ? undefined : t('payrollSettlements.paidThroughHint')}
      valueLabel={formatDate(date)}
      renderPicker={(closePicker) => (
        <DatePicker label={label} value={date} onSelect={field.onChange} onClose={closePicker} />
      )}
    />
  );
}
