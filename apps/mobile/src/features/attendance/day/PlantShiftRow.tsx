import { useNavigation } from '@react-navigation/native';
import { getPlantShiftKey, type PlantAttendance } from '@workforce/domain/attendance/day/schemas';
import { getShiftPhase } from '@workforce/domain/attendance/day/shiftPhase';
import type { LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { PresenceSummary } from './PresenceSummary';

interface PlantShiftRowProps {
  plantShift: PlantAttendance;
  /** A shift of another date, such as last night's, names its own. */
  listDate: LocalDate;
  now: Date;
}

export function PlantShiftRow({ plantShift, listDate, now }: PlantShiftRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  const { plantName, date, start, end, presentCount, scheduledCount } = plantShift;
  const phase = getShiftPhase(plantShift, now);
  const isAwaited = phase === 'upcoming' && presentCount === 0;
  const details = [
    plantName,
    date !== listDate && formatDay(date),
    isAwaited && t('attendanceDay.scheduled', { count: scheduledCount }),
  ];

  return (
    <Row
      title={`${start}–${end} · ${t(`attendanceDay.phases.${phase}`)}`}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('PlantShift', getPlantShiftKey(plantShift))}
    >
      {!isAwaited && <PresenceSummary plantShift={plantShift} phase={phase} />}
    </Row>
  );
}
