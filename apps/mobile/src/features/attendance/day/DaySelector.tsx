import { addDays, parseLocalDate, type LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../../ui/form/DateField';
import { IconButton } from '../../../ui/IconButton';
import { Section } from '../../../ui/layout/Section';

interface DaySelectorProps {
  form: UseFormReturn<{ date: LocalDate }>;
  today: LocalDate;
}

export function DaySelector({ form, today }: DaySelectorProps): ReactNode {
  const { t } = useTranslation();
  const date = useWatch({ control: form.control, name: 'date' });
  const weekdayNames = t('attendance.schedule.weekdayNames', { returnObjects: true });
  const weekday = String(weekdayNames[parseLocalDate(date).weekday - 1]);

  return (
    <Section>
      <View style={styles.row}>
        <View style={styles.field}>
          <DateField
            form={form}
            name="date"
            label={date === today ? t('attendance.day.today') : weekday}
          />
        </View>
        <IconButton
          icon="chevron-left"
          label={t('attendance.day.previous')}
          onPress={() => form.setValue('date', addDays(date, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('attendance.day.next')}
          onPress={() => form.setValue('date', addDays(date, 1))}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
});
