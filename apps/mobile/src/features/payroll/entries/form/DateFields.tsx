import type { Recurrence } from '@workforce/domain/payroll/entries/conceptRules';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../../ui/form/DateField';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import type { EntryForm } from './entryForm';

interface DateFieldsProps {
  form: EntryForm;
  recurrence: Recurrence;
  /** An approved line has paid a part of the entry, so its start is fixed. */
  isStarted: boolean;
}

export function DateFields({ form, recurrence, isStarted }: DateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const endDate = useWatch({ control: form.control, name: 'endDate' });
  const isRecurring = recurrence === 'recurring';
  if (isStarted && !isRecurring) return null;

  return (
    <Section footnote={isStarted ? undefined : t(`payrollEntries.form.dateHints.${recurrence}`)}>
      {!isStarted && (
        <DateField
          form={form}
          name="startDate"
          label={t(`payrollEntries.form.${recurrence === 'once' ? 'date' : 'startDate'}`)}
        />
      )}
      {isRecurring && (
        <DateField form={form} name="endDate" label={t('payrollEntries.form.endDate')} />
      )}
      {endDate && (
        <Row
          tone="info"
          title={t('payrollEntries.form.removeEndDate')}
          onPress={() => form.setValue('endDate', null, { shouldDirty: true })}
        />
      )}
    </Section>
  );
}
