import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/layout/Screen';
import { useHasAccess } from '../companies/companyContext';
import { useToday } from '../companies/useToday';
import { OpenAlertList } from './alerts/OpenAlertList';
import { useAlerts } from './alerts/queries';
import { ApprovalsButton } from './day/ApprovalsButton';
import { AttendanceMenu } from './day/AttendanceMenu';
import { DayToolbar } from './day/DayToolbar';
import { NoShifts } from './day/NoShifts';
import { PlantShiftSection } from './day/PlantShiftSection';
import { usePlantAttendance } from './day/queries';

export function AttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const today = useToday();
  // Null follows the calendar on a screen that stays open past midnight.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [plant, setPlant] = useState<Plant | null>(null);
  const date = selectedDate ?? today;
  const plantId = plant?.id;
  const shiftsQuery = usePlantAttendance({
    date,
    plantId,
    includeInProgress: date === today ? 'true' : undefined,
  });
  const alertsQuery = useAlerts({ status: 'open', plantId });

  return (
    <Screen
      title={t('common.sections.Attendance')}
      actions={
        <>
          <ApprovalsButton />
          <AttendanceMenu date={date} plant={plant} />
        </>
      }
      footer={
        (alertsQuery.data?.length ?? 0) > 1 && (
          <Button
            label={t('attendanceDay.alerts.resolveSeveral')}
            isDisabled={!canWrite}
            onPress={() =>
              navigation.navigate('AlertSelection', { filter: { plantId }, plantName: plant?.name })
            }
          />
        )
      }
    >
      <DayToolbar
        date={date}
        today={today}
        plant={plant}
        onDateChange={(newDate) => setSelectedDate(newDate === today ? null : newDate)}
        onPlantChange={setPlant}
      />
      <OpenAlertList
        query={alertsQuery}
        onRefresh={shiftsQuery.refetch}
        header={
          <PlantShiftSection
            query={shiftsQuery}
            date={date}
            emptyState={<NoShifts date={date} plant={plant} />}
          />
        }
      />
    </Screen>
  );
}
