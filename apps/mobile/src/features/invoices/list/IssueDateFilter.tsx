import { parseLocalDate, serializeLocalDate, type LocalDate } from '@workforce/domain/calendar';
import type { InvoiceFilter } from '@workforce/domain/invoices/schemas';
import type { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { DateRangePicker } from '../../../ui/DateRangePicker';
import { FilterChip } from '../../../ui/FilterChip';
import { DatePicker } from '../../../ui/form/DatePicker';
import { OptionSheet } from '../../../ui/form/OptionSheet';
import { useToday } from '../../companies/useToday';

type IssueDates = Pick<InvoiceFilter, 'issuedFrom' | 'issuedThrough'>;

const presets = ['any', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
type Preset = (typeof presets)[number];

function getPeriodDates(date: DateTime, unit: 'month' | 'year'): IssueDates {
  return {
    issuedFrom: serializeLocalDate(date.startOf(unit)),
    issuedThrough: serializeLocalDate(date.endOf(unit)),
  };
}

function getDatesByPreset(today: LocalDate): Record<Preset, IssueDates> {
  const date = parseLocalDate(today);
  return {
    any: {},
    thisMonth: getPeriodDates(date, 'month'),
    lastMonth: getPeriodDates(date.minus({ months: 1 }), 'month'),
    thisYear: getPeriodDates(date, 'year'),
    lastYear: getPeriodDates(date.minus({ years: 1 }), 'year'),
  };
}

interface IssueDateFilterProps {
  dates: IssueDates;
  onChange: (dates: IssueDates) => void;
}

export function IssueDateFilter({ dates, onChange }: IssueDateFilterProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [openPicker, setOpenPicker] = useState<'through' | 'range'>();
  const { issuedFrom, issuedThrough } = dates;
  const today = useToday();
  const datesByPreset = getDatesByPreset(today);
  const preset = presets.find(
    (name) =>
      datesByPreset[name].issuedFrom === issuedFrom &&
      datesByPreset[name].issuedThrough === issuedThrough,
  );

  function formatDates(endDate: LocalDate): string {
    if (preset) return t(`invoices.list.dates.${preset}`);
    if (issuedFrom) return `${formatDate(issuedFrom)} – ${formatDate(endDate)}`;
    return t('invoices.list.dates.throughDate', { date: formatDate(endDate) });
  }

  return (
    <>
      <FilterChip
        label={t('invoices.list.dates.label')}
        valueLabel={issuedThrough && formatDates(issuedThrough)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('invoices.fields.issueDate')}
          options={([...presets, 'through', 'range'] as const).map((value) => ({
            value,
            label: t(`invoices.list.dates.${value}`),
          }))}
          value={preset ?? (issuedFrom ? 'range' : 'through')}
          onSelect={(value) =>
            value === 'through' || value === 'range'
              ? setOpenPicker(value)
              : onChange(datesByPreset[value])
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {openPicker === 'through' && (
        <DatePicker
          label={t('invoices.list.dates.through')}
          value={issuedThrough}
          onSelect={(date) => onChange({ issuedThrough: date })}
          onClose={() => setOpenPicker(undefined)}
        />
      )}
      {openPicker === 'range' && (
        <DateRangePicker
          maximumDate={today}
          onSelect={({ startDate, endDate }) =>
            onChange({ issuedFrom: startDate, issuedThrough: endDate })
          }
          onClose={() => setOpenPicker(undefined)}
        />
      )}
    </>
  );
}
