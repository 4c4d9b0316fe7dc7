import { useNavigation } from '@react-navigation/native';
import type { ShiftStatus } from '@workforce/domain/attendance/shiftSchemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { Toolbar } from '../../ui/layout/Toolbar';
import { EmptyState } from '../../ui/query/EmptyState';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import { useHasAccess } from '../companies/companyContext';
import { PlantFilter } from '../projects/plants/PlantFilter';
import { OpenAlertList } from './alerts/OpenAlertList';
import { DaySelector } from './day/DaySelector';
import { DayShiftList } from './day/DayShiftList';
import { PlantAttendanceSection } from './day/PlantAttendanceSection';
import type { DayFilter } from './day/queries';
import { StatusFilter } from './day/StatusFilter';
import { useToday } from '../companies/useToday';

const views = ['overview', 'shifts'] as const;

export function AttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const today = useToday();
  const dayForm = useForm({ values: { date: today } });
  const date = useWatch({ control: dayForm.control, name: 'date' });
  const [view, setView] = useState<(typeof views)[number]>('overview');
  const [plant, setPlant] = useState<Plant | null>(null);
  const [status, setStatus] = useState<ShiftStatus>();
  const filter: DayFilter = {
    date,
    plantId: plant?.id,
    includeInProgress: date === today ? 'true' : undefined,
  };

  function showPlantShifts(selectedPlant: Plant): void {
    setPlant(selectedPlant);
    setView('shifts');
  }

  const scheduleAction = {
    label: t('attendance.schedule.title'),
    isDisabled: !canWrite,
    onPress: () => navigation.navigate('ScheduleForm', { date, plant }),
  };
  const emptyState = (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('attendance.day.empty')}
      action={scheduleAction}
    />
  );
  const filterControls = (
    <View style={styles.filters}>
      <DaySelector form={dayForm} today={today} />
      <View style={styles.chips}>
        <PlantFilter plant={plant} onChange={setPlant} />
        {view === 'shifts' && <StatusFilter status={status} onChange={setStatus} />}
      </View>
    </View>
  );

  return (
    <Screen
      title={t('common.sections.Attendance')}
      actions={<IconButton {...scheduleAction} icon="plus" label={t('attendance.schedule.new')} />}
    >
      <Toolbar>
        <SegmentedControl
          options={views.map((value) => ({ value, label: t(`attendance.day.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      {view === 'shifts' ? (
        <DayShiftList
          filter={filter}
          status={status}
          header={filterControls}
          emptyState={emptyState}
        />
      ) : (
        <OpenAlertList
          plantId={plant?.id}
          header={
            <>
              {filterControls}
              <PlantAttendanceSection
                filter={filter}
                emptyState={emptyState}
                onSelect={showPlantShifts}
              />
            </>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than the chip, and supplies part of the gap around it.
  filters: { gap: spacing.xs, marginBottom: -spacing.md },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
