import { serializeLocalDate, type LocalDate } from '@workforce/domain/calendar';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { DatePickerModal, en, es, registerTranslation } from 'react-native-paper-dates';
import { useLanguage } from '../../i18n/useFormatter';
import { useIsCovered } from '../coveredContext';

registerTranslation('en', en);
registerTranslation('es', es);

const MODAL_START_YEAR = 1950;

interface DatePickerProps {
  label: string;
  value?: LocalDate;
  maximumDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function DatePicker({
  label,
  value,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const language = useLanguage();
  const isCovered = useIsCovered();

  // The picker's dates are in the phone's time zone.
  function selectDate({ date }: { date: Date | undefined }): void {
    if (date) onSelect(serializeLocalDate(DateTime.fromJSDate(date)));
    onClose();
  }

  return (
    <DatePickerModal
      mode="single"
      visible={!isCovered}
      locale={language}
      label={label}
      date={value ? DateTime.fromISO(value).toJSDate() : undefined}
      validRange={maximumDate ? { endDate: DateTime.fromISO(maximumDate).toJSDate() } : undefined}
      startYear={MODAL_START_YEAR}
      startWeekOnMonday
      allowEditing={false}
      onChange={selectDate}
      onConfirm={selectDate}
      onDismiss={onClose}
    />
  );
}
