import { serializeLocalDate, type LocalDate } from '@workforce/domain/calendar';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DatePickerModal, en, es, registerTranslation } from 'react-native-paper-dates';
import { useFormatter, useLanguage } from '../../i18n/useFormatter';
import { useIsCovered } from '../coveredContext';
import type { FieldProps } from './field';
import { PickerField } from './PickerField';

registerTranslation('en', en);
registerTranslation('es', es);

const MODAL_START_YEAR = 1950;

interface DateFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  /** The last date that the picker offers. */
  maximumDate?: LocalDate;
  warning?: string;
}

/** The form value is a `YYYY-MM-DD` string. */
export function DateField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  maximumDate,
  warning,
}: DateFieldProps<Input, Output>): ReactNode {
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const isCovered = useIsCovered();
  const { field, fieldState } = useController({ control: form.control, name });
  const value: LocalDate | undefined = field.value || undefined;

  function renderPicker(closePicker: () => void): ReactNode {
    // The picker's dates are in the phone's time zone.
    function selectDate({ date }: { date: Date | undefined }): void {
      if (date) field.onChange(serializeLocalDate(DateTime.fromJSDate(date)));
      closePicker();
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
        onDismiss={closePicker}
      />
    );
  }

  return (
    <PickerField
      label={label}
      hint={hint}
      warning={warning}
      icon="calendar-blank-outline"
      error={fieldState.error?.message}
      valueLabel={value && formatDate(value)}
      renderPicker={renderPicker}
    />
  );
}
