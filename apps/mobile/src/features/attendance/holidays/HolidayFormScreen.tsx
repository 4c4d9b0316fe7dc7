import { newHolidaySchema } from '@workforce/domain/attendance/holidays/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useToday } from '../../companies/useToday';
import { useCreateHoliday } from './queries';

export function HolidayFormScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useNewRecordId();
  const createHoliday = useCreateHoliday();
  const form = useZodForm(newHolidaySchema, { id, name: '', date: useToday() });

  return (
    <FormScreen title={t('holidays.new')} form={form} onSubmit={createHoliday.mutateAsync}>
      <Section footnote={t('holidays.hint')}>
        <TextField form={form} name="name" label={t('holidays.name')} />
        <DateField form={form} name="date" label={t('attendance.day.date')} />
      </Section>
    </FormScreen>
  );
}
