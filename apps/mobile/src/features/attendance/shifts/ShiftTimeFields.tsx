import type { ReactNode } from 'react';
import { useWatch, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TimeField } from '../../../ui/form/TimeField';
import { Section } from '../../../ui/layout/Section';

interface ShiftTimeFieldsProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  startName: FieldPath<Input>;
  endName: FieldPath<Input>;
}

export function ShiftTimeFields<Input extends FieldValues, Output>({
  form,
  startName,
  endName,
}: ShiftTimeFieldsProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const [start, end] = useWatch({ control: form.control, name: [startName, endName] });
  return (
    <Section footnote={t('attendance.shifts.timesHint')}>
      <TimeField form={form} name={startName} label={t('attendance.shifts.start')} />
      <TimeField
        form={form}
        name={endName}
        label={t('attendance.shifts.end')}
        hint={end < start ? t('attendance.shifts.endsNextDay') : undefined}
      />
    </Section>
  );
}
