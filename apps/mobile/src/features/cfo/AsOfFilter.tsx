import { addDays, parseLocalDate, type LocalDate } from '@workforce/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { FilterChip } from '../../ui/FilterChip';
import { DatePicker } from '../../ui/form/DatePicker';
import { OptionSheet } from '../../ui/form/OptionSheet';
import { useToday } from '../companies/useToday';

const presets = ['today', 'lastMonthEnd'] as const;

interface AsOfFilterProps {
  /** Undefined for today. */
  asOf: LocalDate | undefined;
  onChange: (asOf: LocalDate | undefined) => void;
}

export function AsOfFilter({ asOf, onChange }: AsOfFilterProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const presetDates = {
    today: undefined,
    lastMonthEnd: addDays(today, -parseLocalDate(today).day),
  };
  const options = [...presets, 'custom' as const].map((value) => ({
    value,
    label: t(`cfo.asOf.${value}`),
  }));

  return (
    <>
      <FilterChip
        label={t('cfo.asOf.label')}
        valueLabel={asOf ? formatDate(asOf) : t('cfo.asOf.today')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('cfo.asOf.label')}
          options={options}
          value={presets.find((preset) => presetDates[preset] === asOf) ?? 'custom'}
          onSelect={(value) =>
            value === 'custom' ? setIsPickerOpen(true) : onChange(presetDates[value])
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          label={t('cfo.asOf.label')}
          value={asOf ?? today}
          onSelect={(date) => onChange(date === today ? undefined : date)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
