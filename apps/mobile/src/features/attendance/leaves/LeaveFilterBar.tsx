import { leaveTypes, type LeaveType } from '@workforce/domain/attendance/leaves/leaveTypes';
import { leaveStatuses, type LeaveStatus } from '@workforce/domain/attendance/leaves/schemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChipRow } from '../../../ui/FilterChipRow';
import { OptionFilter } from '../../../ui/OptionFilter';
import { SearchField } from '../../../ui/SearchField';
import { PlantFilter } from '../../projects/plants/PlantFilter';

export interface LeaveChoices {
  search?: string;
  plant?: Plant | null;
  type?: LeaveType;
  status?: LeaveStatus;
}

interface LeaveFilterBarProps {
  choices: LeaveChoices;
  offersStatus: boolean;
  onChange: (changes: LeaveChoices) => void;
}

export function LeaveFilterBar({
  choices,
  offersStatus,
  onChange,
}: LeaveFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        placeholder={t('leaves.list.search')}
        onSearch={(search) => onChange({ search })}
      />
      <FilterChipRow>
        <PlantFilter plant={choices.plant ?? null} onChange={(plant) => onChange({ plant })} />
        <OptionFilter
          label={t('leaves.type')}
          anyLabel={t('leaves.list.anyType')}
          options={leaveTypes.map((value) => ({
            value,
            label: t(`attendance.leaveTypes.${value}`),
          }))}
          value={choices.type}
          onChange={(type) => onChange({ type })}
        />
        {offersStatus && (
          <OptionFilter
            label={t('leaves.list.status')}
            anyLabel={t('leaves.list.anyStatus')}
            options={leaveStatuses.map((value) => ({
              value,
              label: t(`leaves.statuses.${value}`),
            }))}
            value={choices.status}
            onChange={(status) => onChange({ status })}
          />
        )}
      </FilterChipRow>
    </>
  );
}
