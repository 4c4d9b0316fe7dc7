import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../ui/FilterChip';
import { OptionSheet } from '../../ui/form/OptionSheet';

interface UnassignedFilterProps {
  isUnassigned: boolean;
  onChange: (isUnassigned: boolean) => void;
}

export function UnassignedFilter({ isUnassigned, onChange }: UnassignedFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={t('employees.show')}
        valueLabel={isUnassigned ? t('employees.noProject') : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('employees.show')}
          options={[
            { value: 'all', label: t('employees.all') },
            { value: 'unassigned', label: t('employees.withoutProject') },
          ]}
          value={isUnassigned ? 'unassigned' : 'all'}
          onSelect={(value) => onChange(value === 'unassigned')}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
