import {
  getParameterUnit,
  newScalarEntrySchema,
  type NewScalarEntry,
  type ScalarEntry,
} from '@workforce/domain/payroll/parameters/schemas';
import { calculateValidTo } from '@workforce/domain/payroll/parameters/validity';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { useCalculatePeriod } from '../periods/queries';
import { useSaveParameterEntry } from './queries';
import { useParameterFormatter } from './useParameterFormatter';

type FormValues = Pick<ScalarEntry, 'name' | 'validFrom' | 'value'>;

// TypeScript cannot match a name of any kind against the members of the schema's union.
const scalarFormSchema = newScalarEntrySchema as z.ZodType<NewScalarEntry, FormValues>;

export function ParameterFormScreen({ route }: ScreenProps<'PayrollParameterForm'>): ReactNode {
  const { entry, periodId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatValue } = useParameterFormatter();
  const saveEntry = useSaveParameterEntry();
  const calculatePeriod = useCalculatePeriod();
  const form = useZodForm(scalarFormSchema, entry);
  const [value, validFrom] = useWatch({ control: form.control, name: ['value', 'validFrom'] });
  const validTo = calculateValidTo(entry.name, validFrom);
  const hasExpiredValue = entry.value !== '';
  const isNewValue = !hasExpiredValue || value !== entry.value;

  async function handleSubmit(newEntry: NewScalarEntry): Promise<void> {
    await saveEntry.mutateAsync(newEntry);
    if (periodId && isNewValue) await calculatePeriod.mutateAsync(periodId);
  }

  return (
    <FormScreen
      title={t(`payrollParameters.names.${entry.name}`)}
      form={form}
      submitLabel={
        isNewValue ? undefined : t('payrollParameters.confirm', { value: formatValue(entry) })
      }
      onSubmit={handleSubmit}
    >
      {hasExpiredValue && (
        <Notice
          tone="info"
          message={t('payrollParameters.formHint', { value: formatValue(entry) })}
        />
      )}
      <Section
        footnote={
          validTo
            ? t('payrollParameters.appliesThrough', { date: formatDate(validTo) })
            : t('payrollParameters.appliesUntilReplaced')
        }
      >
        <TextField
          form={form}
          name="value"
          kind="decimal"
          unit={t(`payrollParameters.units.${getParameterUnit(entry.name)}`)}
          label={t('payrollParameters.value')}
        />
        <DateField form={form} name="validFrom" label={t('payrollParameters.validFrom')} />
      </Section>
    </FormScreen>
  );
}
