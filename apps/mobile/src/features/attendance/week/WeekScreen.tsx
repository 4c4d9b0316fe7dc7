import { useNavigation } from '@react-navigation/native';
import { addDays, getWeekStart, listDates } from '@workforce/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SearchField } from '../../../ui/SearchField';
import { spacing } from '../../../ui/theme';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { PlantFilter } from '../../projects/plants/PlantFilter';
import { useOnlyPlant } from '../../projects/plants/queries';
import { DayHeader } from './DayHeader';
import { LegendSheet } from './LegendSheet';
import { useEmployeeWeeks, useWeekHeadcounts } from './queries';
import { WeekRow } from './WeekRow';
import { WeekSelector } from './WeekSelector';

export function WeekScreen({ route }: ScreenProps<'Week'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const today = useToday();
  const onlyPlant = useOnlyPlant();
  const [plant, setPlant] = useState(route.params.plant);
  const [startDate, setStartDate] = useState(getWeekStart(route.params.date));
  const [search, setSearch] = useState('');
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const filter = { date: startDate, plantId: plant?.id };
  const weeksQuery = useEmployeeWeeks(filter, search);
  const headcounts = useWeekHeadcounts(filter).data;
  const endDate = addDays(startDate, 6);
  const dates = listDates(startDate, endDate);
  const hasNoShifts = headcounts?.every(({ scheduledCount }) => scheduledCount === 0);

  return (
    <Screen
      title={t('week.title')}
      actions={
        <>
          <IconButton
            icon="help-circle-outline"
            label={t('week.legend')}
            onPress={() => setIsLegendOpen(true)}
          />
          <IconButton
            icon="tray-arrow-down"
            label={t('timeRecords.export')}
            isDisabled={startDate > today}
            onPress={() =>
              navigation.navigate('TimeRecordExport', {
                plant: plant ?? onlyPlant ?? null,
                startDate,
                endDate,
              })
            }
          />
        </>
      }
      footer={
        hasNoShifts && (
          <Button
            label={t('week.assignSchedule')}
            isDisabled={!canWrite}
            onPress={() => navigation.navigate('ScheduleAssignmentForm', { plant })}
          />
        )
      }
    >
      <Toolbar>
        <View style={styles.filters}>
          <View style={styles.search}>
            <SearchField onSearch={setSearch} />
          </View>
          <PlantFilter plant={plant} onChange={setPlant} />
        </View>
      </Toolbar>
      <View style={styles.grid}>
        <View style={styles.selector}>
          <WeekSelector startDate={startDate} onChange={setStartDate} />
        </View>
        <DayHeader dates={dates} today={today} headcounts={headcounts} />
        <PagedList
          query={weeksQuery}
          renderRow={(week) => <WeekRow week={week} dates={dates} plant={plant} today={today} />}
          emptyState={
            search ? (
              <NoResults />
            ) : (
              <EmptyState icon="calendar-blank-outline" title={t('week.empty')} />
            )
          }
        />
      </View>
      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1, minWidth: '52%' },
  // Wider than other lists, so that each of the seven cells is 48 dp on a screen of 360 dp.
  grid: { flex: 1, marginHorizontal: -spacing.xs },
  selector: { paddingHorizontal: spacing.lg, marginTop: -spacing.sm },
});
