import { shiftStatuses, type ShiftStatus } from '@workforce/domain/attendance/shiftSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../ui/FilterChip';
import { OptionSheet } from '../../../ui/form/OptionSheet';

interface StatusFilterProps {
  status: ShiftStatus | undefined;
  onChange: (status: ShiftStatus | undefined) => void;
}

export function StatusFilter({ status, onChange }: StatusFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('attendance.day.status');
  const options = shiftStatuses.map((value) => ({
    value,
    label: t(`attendance.shifts.statuses.${value}`),
  }));

  return (
    <>
      <FilterChip
        label={label}
        valueLabel={options.find(({ value }) => value === status)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<ShiftStatus | 'all'>
          title={label}
          options={[{ value: 'all', label: t('attendance.day.allStatuses') }, ...options]}
          value={status ?? 'all'}
          onSelect={(value) => onChange(value === 'all' ? undefined : value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
