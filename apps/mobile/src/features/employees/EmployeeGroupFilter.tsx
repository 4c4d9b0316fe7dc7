import type { EmployeeFilter } from '@workforce/domain/employees/directorySchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../ui/FilterChip';
import { OptionSheet } from '../../ui/form/OptionSheet';

const employeeGroups = ['current', 'onboarding', 'unassigned', 'terminated'] as const;
export type EmployeeGroup = (typeof employeeGroups)[number];

export const filtersByGroup: Record<EmployeeGroup, EmployeeFilter> = {
  current: {},
  onboarding: { status: 'onboarding' },
  unassigned: { projectId: 'none' },
  terminated: { status: 'terminated' },
};

interface EmployeeGroupFilterProps {
  group: EmployeeGroup;
  offersTerminated: boolean;
  onChange: (group: EmployeeGroup) => void;
}

export function EmployeeGroupFilter({
  group,
  offersTerminated,
  onChange,
}: EmployeeGroupFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={t('employees.show')}
        valueLabel={group === 'current' ? undefined : t(`employees.groups.${group}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('employees.show')}
          options={employeeGroups
            .filter((value) => offersTerminated || value !== 'terminated')
            .map((value) => ({ value, label: t(`employees.groups.${value}`) }))}
          value={group}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
