import { leaveTypes } from '@workforce/domain/attendance/leaves/leaveTypes';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../../ui/form/DateField';
import { SelectField } from '../../../../ui/form/SelectField';
import { Section } from '../../../../ui/layout/Section';
import type { LeaveForm } from './leaveForm';

export function LeavePeriodFields({ form }: { form: LeaveForm }): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });

  // The calendar of the last day then opens on the month of the first.
  useEffect(() => {
    if (getValues('endDate') < startDate) setValue('endDate', startDate);
  }, [getValues, setValue, startDate]);

  return (
    <Section>
      <SelectField
        form={form}
        name="type"
        label={t('leaves.type')}
        options={leaveTypes.map((value) => ({
          value,
          label: t(`attendance.leaveTypes.${value}`),
          description: t(`leaves.form.effects.${value}`),
        }))}
      />
      <DateField form={form} name="startDate" label={t('leaves.form.startDate')} />
      <DateField
        form={form}
        name="endDate"
        label={t('leaves.form.endDate')}
        warning={endDate < startDate ? t('leaves.errors.LEAVE_END_BEFORE_START') : undefined}
      />
    </Section>
  );
}
