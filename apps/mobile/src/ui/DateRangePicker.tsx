import { serializeLocalDate, type LocalDate } from '@workforce/domain/calendar';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, en, es, registerTranslation } from 'react-native-paper-dates';
import { useLanguage } from '../i18n/useFormatter';
import { useIsCovered } from './coveredContext';

registerTranslation('en', en);
registerTranslation('es', es);

export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

interface DateRangePickerProps {
  maximumDate: LocalDate;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangePicker({
  maximumDate,
  onSelect,
  onClose,
}: DateRangePickerProps): ReactNode {
  const { t } = useTranslation();

  // The picker's dates are in the phone's time zone. Without `endDate`, the range is one day.
  function selectRange({ startDate, endDate }: { startDate?: Date; endDate?: Date }): void {
    if (startDate) {
      onSelect({
        startDate: serializeLocalDate(DateTime.fromJSDate(startDate)),
        endDate: serializeLocalDate(DateTime.fromJSDate(endDate ?? startDate)),
      });
    }
    onClose();
  }

  return (
    <DatePickerModal
      mode="range"
      visible={!useIsCovered()}
      locale={useLanguage()}
      label={t('common.dates.custom')}
      saveLabel={t('common.done')}
      startLabel={t('attendance.schedule.startDate')}
      endLabel={t('attendance.schedule.endDate')}
      startDate={undefined}
      endDate={undefined}
      validRange={{ endDate: DateTime.fromISO(maximumDate).toJSDate() }}
      startWeekOnMonday
      allowEditing={false}
      onConfirm={selectRange}
      onDismiss={onClose}
    />
  );
}
