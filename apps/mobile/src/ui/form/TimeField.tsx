import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { useLanguage } from '../../i18n/useFormatter';
import { useIsCovered } from '../coveredContext';
import type { FieldProps } from './field';
import { PickerField } from './PickerField';

/** The form value is an `HH:mm` string. */
export function TimeField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output>,
): ReactNode {
  const { form, name, label, hint } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const isCovered = useIsCovered();
  const { field, fieldState } = useController({ control: form.control, name });
  const value = field.value ? String(field.value) : undefined;
  const [hours, minutes = 0] = value?.split(':').map(Number) ?? [];

  function renderPicker(closePicker: () => void): ReactNode {
    function selectTime(time: { hours: number; minutes: number }): void {
      // The picker's keyboard mode accepts hour 24.
      const parts = [time.hours % 24, time.minutes];
      field.onChange(parts.map((part) => String(part).padStart(2, '0')).join(':'));
      closePicker();
    }

    return (
      <TimePickerModal
        visible={!isCovered}
        locale={language}
        label={label}
        cancelLabel={t('common.cancel')}
        confirmLabel={t('common.done')}
        hours={hours}
        minutes={minutes}
        use24HourClock
        onConfirm={selectTime}
        onDismiss={closePicker}
      />
    );
  }

  return (
    <PickerField
      label={label}
      hint={hint}
      icon="clock-outline"
      error={fieldState.error?.message}
      valueLabel={value}
      renderPicker={renderPicker}
    />
  );
}
