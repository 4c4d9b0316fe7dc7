import { addDays, type LocalDate } from '@workforce/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../i18n/useFormatter';
import { FilterChip } from './FilterChip';
import { OptionSheet } from './form/OptionSheet';
import { DateRangePicker, type DateRange } from './DateRangePicker';

const presets = ['any', 'today', 'yesterday', 'last7Days', 'last30Days'] as const;
type Preset = (typeof presets)[number];

function getPresetRanges(today: LocalDate): Record<Preset, DateRange | undefined> {
  const yesterday = addDays(today, -1);
  return {
    any: undefined,
    today: { startDate: today, endDate: today },
    yesterday: { startDate: yesterday, endDate: yesterday },
    last7Days: { startDate: addDays(today, -6), endDate: today },
    last30Days: { startDate: addDays(today, -29), endDate: today },
  };
}

function isSameRange(first?: DateRange, second?: DateRange): boolean {
  return first?.startDate === second?.startDate && first?.endDate === second?.endDate;
}

interface DateRangeFilterProps {
  range: DateRange | undefined;
  today: LocalDate;
  onChange: (range: DateRange | undefined) => void;
}

export function DateRangeFilter({ range, today, onChange }: DateRangeFilterProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const presetRanges = getPresetRanges(today);
  const preset = presets.find((name) => isSameRange(presetRanges[name], range));
  const options = [...presets, 'custom' as const].map((value) => ({
    value,
    label: t(`common.dates.${value}`),
  }));

  function formatRange({ startDate, endDate }: DateRange): string {
    if (preset) return t(`common.dates.${preset}`);
    return formatDateRange(startDate, endDate);
  }

  return (
    <>
      <FilterChip
        label={t('common.dates.label')}
        valueLabel={range && formatRange(range)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('common.dates.label')}
          options={options}
          value={preset ?? 'custom'}
          onSelect={(value) =>
            value === 'custom' ? setIsPickerOpen(true) : onChange(presetRanges[value])
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {isPickerOpen && (
        <DateRangePicker
          maximumDate={today}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
