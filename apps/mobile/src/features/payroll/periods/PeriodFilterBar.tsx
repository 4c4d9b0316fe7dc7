import { periodKinds, periodStatuses } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChipRow } from '../../../ui/FilterChipRow';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { OptionFilter } from '../../../ui/OptionFilter';
import { usePayGroupOptions } from '../payGroups/usePayGroupOptions';
import type { PeriodFilter } from './queries';

interface PeriodFilterBarProps {
  filter: PeriodFilter;
  onChange: (filter: PeriodFilter) => void;
}

export function PeriodFilterBar({ filter, onChange }: PeriodFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const groupOptions = usePayGroupOptions();
  const anyLabel = t('payroll.periods.filters.any');

  return (
    <Toolbar>
      <FilterChipRow>
        {groupOptions.length > 0 && (
          <OptionFilter
            label={t('payroll.periods.filters.group')}
            anyLabel={anyLabel}
            options={groupOptions}
            value={filter.payGroupId}
            onChange={(payGroupId) => onChange({ ...filter, payGroupId })}
          />
        )}
        <OptionFilter
          label={t('payroll.periods.filters.kind')}
          anyLabel={anyLabel}
          options={periodKinds.map((value) => ({ value, label: t(`payroll.kinds.${value}`) }))}
          value={filter.kind}
          onChange={(kind) => onChange({ ...filter, kind })}
        />
        <OptionFilter
          label={t('payroll.periods.filters.status')}
          anyLabel={anyLabel}
          options={periodStatuses.map((value) => ({
            value,
            label: t(`payroll.periods.statuses.${value}`),
          }))}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status })}
        />
      </FilterChipRow>
    </Toolbar>
  );
}
