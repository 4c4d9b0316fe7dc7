import type { UseQueryResult } from '@tanstack/react-query';
import {
  serializePlantShiftKey,
  type PlantAttendance,
} from '@workforce/domain/attendance/day/schemas';
import { sortByUrgency } from '@workforce/domain/attendance/day/shiftPhase';
import type { LocalDate } from '@workforce/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../../device/useCurrentTime';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { PlantShiftRow } from './PlantShiftRow';

/** More rows would push the alerts far out of view. */
const COLLAPSED_ROW_COUNT = 3;

interface PlantShiftSectionProps {
  query: UseQueryResult<PlantAttendance[]>;
  date: LocalDate;
  emptyState: ReactNode;
}

/** The day's plant shifts, those in progress first. */
export function PlantShiftSection({ query, date, emptyState }: PlantShiftSectionProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);

  function renderShifts(plantShifts: PlantAttendance[]): ReactNode {
    const extraCount = plantShifts.length - COLLAPSED_ROW_COUNT;
    // The toggle takes a row itself, so it never hides just one.
    const isCollapsible = extraCount > 1;
    const rowCount = isCollapsible && !isExpanded ? COLLAPSED_ROW_COUNT : plantShifts.length;
    return (
      <Section>
        {sortByUrgency(plantShifts, now)
          .slice(0, rowCount)
          .map((plantShift) => (
            <PlantShiftRow
              key={serializePlantShiftKey(plantShift)}
              plantShift={plantShift}
              listDate={date}
              now={now}
            />
          ))}
        {isCollapsible && (
          <Row
            tone="info"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            title={t(isExpanded ? 'attendanceDay.showFewer' : 'attendanceDay.showMore', {
              extraCount,
            })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Section>
    );
  }

  return (
    <QueryView query={query}>
      {(plantShifts) => (plantShifts.length > 0 ? renderShifts(plantShifts) : emptyState)}
    </QueryView>
  );
}
