import type { DateRange } from '@workforce/domain/payroll/frequency';
import { newPeriodSchema, type NewPeriod } from '@workforce/domain/payroll/periodSchemas';
import { suggestPeriods } from '@workforce/domain/payroll/suggestPeriods';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useToday } from '../../companies/useToday';
import { useCreatePeriod, usePeriods } from './queries';

export function PeriodFormScreen({ navigation }: ScreenProps<'PayrollPeriodForm'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const periodId = useNewRecordId();
  const createPeriod = useCreatePeriod();
  const suggestions = suggestPeriods(useToday(), usePeriods().data?.[0]);
  const form = useZodForm(newPeriodSchema, {
    start: suggestions[0]?.start,
    end: suggestions[0]?.end,
    paymentDate: undefined,
  });
  const { start, end } = useWatch({ control: form.control });

  function selectRange(range: DateRange): void {
    form.setValue('start', range.start);
    form.setValue('end', range.end);
    form.clearErrors();
  }

  async function savePeriod(fields: NewPeriod): Promise<void> {
    await createPeriod.mutateAsync({ ...fields, id: periodId });
    if (navigation.isFocused()) navigation.replace('PayrollPeriod', { periodId });
  }

  return (
    <FormScreen
      title={t('payroll.periods.new')}
      form={form}
      submitLabel={t('payroll.periods.create')}
      onSubmit={savePeriod}
    >
      <Section>
        {suggestions.map((suggestion) => (
          <Row
            key={suggestion.kind}
            title={t(`payroll.periods.suggestions.${suggestion.kind}`)}
            subtitle={formatDateRange(suggestion.start, suggestion.end)}
            selection={{
              role: 'radio',
              isSelected: suggestion.start === start && suggestion.end === end,
            }}
            onPress={() => selectRange(suggestion)}
          />
        ))}
      </Section>
      <Section footnote={t('payroll.periods.paymentDateHint')}>
        <DateField form={form} name="start" label={t('payroll.periods.start')} />
        <DateField form={form} name="end" label={t('payroll.periods.end')} />
        <DateField form={form} name="paymentDate" label={t('payroll.periods.paymentDate')} />
      </Section>
    </FormScreen>
  );
}
