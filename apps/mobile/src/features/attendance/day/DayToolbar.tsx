import { addDays, type LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { FilterChip } from '../../../ui/FilterChip';
import { DatePicker } from '../../../ui/form/DatePicker';
import { IconButton } from '../../../ui/IconButton';
import { spacing } from '../../../ui/theme';
import { PlantFilter } from '../../projects/plants/PlantFilter';

interface DayToolbarProps {
  date: LocalDate;
  today: LocalDate;
  plant: Plant | null;
  onDateChange: (date: LocalDate) => void;
  onPlantChange: (plant: Plant | null) => void;
}

export function DayToolbar(props: DayToolbarProps): ReactNode {
  const { date, today, plant, onDateChange, onPlantChange } = props;
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.toolbar}>
      <View style={styles.chips}>
        <FilterChip
          label={t('attendance.day.date')}
          valueLabel={date === today ? t('attendance.day.today') : formatWeekdayDate(date)}
          onPress={() => setIsPickerOpen(true)}
        />
        <PlantFilter plant={plant} onChange={onPlantChange} />
      </View>
      <IconButton
        icon="chevron-left"
        label={t('attendance.day.previous')}
        onPress={() => onDateChange(addDays(date, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={t('attendance.day.next')}
        onPress={() => onDateChange(addDays(date, 1))}
      />
      {isPickerOpen && (
        <DatePicker
          label={t('attendance.day.date')}
          value={date}
          onSelect={onDateChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  chips: { flex: 1, flexDirection: 'row', gap: spacing.sm },
});
