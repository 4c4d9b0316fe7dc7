import type { PlantAttendance } from '@workforce/domain/attendance/day/schemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { StatusChip } from '../../../ui/StatusChip';
import { shiftStatusStyles } from '../statusStyles';
import { usePlantAttendance, type DayFilter } from './queries';

interface PlantAttendanceSectionProps {
  filter: DayFilter;
  emptyState: ReactNode;
  onSelect: (plant: Plant) => void;
}

/** Present against scheduled, for each plant with shifts on the day. */
export function PlantAttendanceSection({
  filter,
  emptyState,
  onSelect,
}: PlantAttendanceSectionProps): ReactNode {
  const { t } = useTranslation();

  function renderPlant(plant: PlantAttendance): ReactNode {
    const { presentCount, scheduledCount, missingCount } = plant;
    const missingLabel = t('attendance.day.missing', { count: missingCount });
    return (
      <Row
        key={plant.id}
        title={plant.name}
        trailing={
          missingCount > 0 && <StatusChip {...shiftStatusStyles.missing} label={missingLabel} />
        }
        onPress={() => onSelect(plant)}
      >
        <AppText variant="strong">
          {t('attendance.day.present', { presentCount, scheduledCount })}
        </AppText>
      </Row>
    );
  }

  return (
    <QueryView query={usePlantAttendance(filter)}>
      {(plants) => (plants.length > 0 ? <Section>{plants.map(renderPlant)}</Section> : emptyState)}
    </QueryView>
  );
}
