import { addDays } from '@workforce/domain/calendar';
import type { DateRange } from '@workforce/domain/payroll/frequency';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../ui/form/DateField';
import type { FieldProps } from '../../../ui/form/field';
import { SwitchRow } from '../../../ui/form/SwitchField';
import { Section } from '../../../ui/layout/Section';
import { useToday } from '../../companies/useToday';

type CutoffSectionProps<Input extends FieldValues, Output> = Pick<
  FieldProps<Input, Output>,
  'form' | 'name'
> &
  DateRange;

/** The form value is a date, or null for no cutoff. */
export function CutoffSection<Input extends FieldValues, Output>(
  props: CutoffSectionProps<Input, Output>,
): ReactNode {
  const { form, name, start, end } = props;
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  const yesterday = addDays(useToday(), -1);
  const initialDate = yesterday >= start && yesterday < end ? yesterday : addDays(end, -1);

  return (
    <Section footnote={t('payroll.periods.cutoffHint')}>
      <SwitchRow
        label={t('payroll.periods.cutoff')}
        value={Boolean(field.value)}
        onChange={(hasCutoff) => field.onChange(hasCutoff ? initialDate : null)}
      />
      {field.value && (
        <DateField
          form={form}
          name={name}
          label={t('payroll.periods.cutoffDate')}
          maximumDate={end}
        />
      )}
    </Section>
  );
}
