import {
  alertTypes,
  type AlertFilter,
  type AlertGroup,
} from '@workforce/domain/attendance/alertSchemas';
import { getPlantShiftKey, serializePlantShiftKey } from '@workforce/domain/attendance/day/schemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../ui/FilterChip';
import { FilterChipRow } from '../../../ui/FilterChipRow';
import { OptionSheet } from '../../../ui/form/OptionSheet';
import { OptionFilter } from '../../../ui/OptionFilter';
import { PlantSheet } from '../../projects/plants/PlantSheet';
import { useAttendanceFormatter } from '../useAttendanceFormatter';

/** The sheet is not virtualized. Older shifts appear as the recent ones are resolved. */
const MAX_SHIFT_OPTION_COUNT = 50;

export interface NamedAlertFilter {
  filter: AlertFilter;
  /** The name of `filter.plantId`. */
  plantName?: string;
}

interface AlertFiltersProps extends NamedAlertFilter {
  /** The alerts that match now. Their shifts are the options of the shift filter. */
  groups: AlertGroup[];
  onChange: (namedFilter: NamedAlertFilter) => void;
}

export function AlertFilters(props: AlertFiltersProps): ReactNode {
  const { filter, plantName, groups, onChange } = props;
  const { type, plantId, date, start, end } = filter;
  const { t } = useTranslation();
  const { formatShift } = useAttendanceFormatter();
  const [openSheet, setOpenSheet] = useState<'plant' | 'shift'>();
  const shiftsByKey = new Map(groups.map((group) => [serializePlantShiftKey(group), group]));
  const shift = plantId && date && start && end ? { plantId, date, start, end } : undefined;
  const shiftOptions = [...shiftsByKey].slice(0, MAX_SHIFT_OPTION_COUNT).map(([value, group]) => ({
    value,
    label: formatShift(group),
    description: group.plantName,
  }));

  function selectPlant(plant: Plant | null): void {
    onChange({ filter: { type, plantId: plant?.id }, plantName: plant?.name });
  }

  function selectShift(key: string): void {
    const group = shiftsByKey.get(key);
    if (group)
      onChange({ filter: { type, ...getPlantShiftKey(group) }, plantName: group.plantName });
    else onChange({ filter: { type, plantId }, plantName });
  }

  return (
    <FilterChipRow>
      <OptionFilter
        label={t('attendanceDay.alerts.type')}
        anyLabel={t('attendanceDay.alerts.allTypes')}
        options={alertTypes.map((value) => ({
          value,
          label: t(`attendance.alerts.types.${value}`),
        }))}
        value={type}
        onChange={(newType) => onChange({ filter: { ...filter, type: newType }, plantName })}
      />
      <FilterChip
        label={t('attendance.shifts.shift')}
        valueLabel={shift && formatShift(shift)}
        onPress={() => setOpenSheet('shift')}
      />
      <FilterChip
        label={t('projects.plants.plant')}
        valueLabel={plantName}
        onPress={() => setOpenSheet('plant')}
      />
      {openSheet === 'shift' && (
        <OptionSheet
          title={t('attendance.shifts.shift')}
          options={[{ value: '', label: t('attendanceDay.alerts.allShifts') }, ...shiftOptions]}
          value={shift ? serializePlantShiftKey(shift) : ''}
          onSelect={selectShift}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'plant' && (
        <PlantSheet
          selectedId={plantId}
          nullLabel={t('projects.plants.all')}
          onSelect={selectPlant}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </FilterChipRow>
  );
}
