import { StackActions, useNavigation } from '@react-navigation/native';
import type { DateRange } from '@workforce/domain/payroll/frequency';
import { planPeriod } from '@workforce/domain/payroll/payGroups/planPeriod';
import type { ListedPayGroup } from '@workforce/domain/payroll/payGroups/schemas';
import { newPeriodSchema, type NewPeriod } from '@workforce/domain/payroll/periodSchemas';
import { suggestPeriods } from '@workforce/domain/payroll/suggestPeriods';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import { useFormatter } from '../../../i18n/useFormatter';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { SelectField } from '../../../ui/form/SelectField';
import { useSuggestedValue } from '../../../ui/form/useSuggestedValue';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useToday } from '../../companies/useToday';
import { usePayGroupOptions } from '../payGroups/usePayGroupOptions';
import { CutoffSection } from './CutoffSection';
import { useCreatePeriod } from './queries';

interface NewPeriodFormProps {
  groups: ListedPayGroup[];
  initialGroup: ListedPayGroup;
}

/** The dates follow the chosen group, and the payday and cutoff the dates, until they are edited. */
export function NewPeriodForm({ groups, initialGroup }: NewPeriodFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const periodId = useNewRecordId();
  const createPeriod = useCreatePeriod();
  const groupOptions = usePayGroupOptions();
  const form = useZodForm(newPeriodSchema, {
    payGroupId: initialGroup.id,
    ...(initialGroup.nextPeriod ??
      planPeriod(initialGroup, suggestPeriods(today, initialGroup)[0])),
  });

  const [payGroupId, start, end] = useWatch({
    control: form.control,
    name: ['payGroupId', 'start', 'end'],
  });
  const group = groups.find(({ id }) => id === payGroupId) ?? initialGroup;
  const suggestions = suggestPeriods(today, group);
  const isSelected = (range: DateRange): boolean => range.start === start && range.end === end;
  const { nextPeriod } = group;
  const terms =
    nextPeriod && isSelected(nextPeriod) ? nextPeriod : planPeriod(group, { start, end });
  useSuggestedValue(form, 'start', suggestions[0].start);
  useSuggestedValue(form, 'end', suggestions[0].end);
  useSuggestedValue(form, 'paymentDate', terms.paymentDate);
  useSuggestedValue(form, 'attendanceCutoffDate', terms.attendanceCutoffDate);

  function selectRange(range: DateRange): void {
    form.setValue('start', range.start);
    form.setValue('end', range.end);
    form.clearErrors();
  }

  async function savePeriod(fields: NewPeriod): Promise<void> {
    await createPeriod.mutateAsync({ ...fields, id: periodId });
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace('PayrollPeriod', { periodId }));
  }

  return (
    <FormScreen
      title={t('payroll.periods.new')}
      form={form}
      submitLabel={t('payroll.periods.create')}
      onSubmit={savePeriod}
    >
      <Section>
        {groupOptions.length > 0 && (
          <SelectField
            form={form}
            name="payGroupId"
            label={t('payGroups.group')}
            options={groupOptions}
          />
        )}
        {suggestions.map((suggestion) => (
          <Row
            key={suggestion.kind}
            title={t(`payroll.periods.suggestions.${suggestion.kind}`)}
            subtitle={formatDateRange(suggestion.start, suggestion.end)}
            selection={{ role: 'radio', isSelected: isSelected(suggestion) }}
            onPress={() => selectRange(suggestion)}
          />
        ))}
      </Section>
      <Section footnote={t('payroll.periods.paymentDateHint')}>
        <DateField form={form} name="start" label={t('payroll.periods.start')} />
        <DateField form={form} name="end" label={t('payroll.periods.end')} />
        <DateField form={form} name="paymentDate" label={t('payroll.periods.paymentDate')} />
      </Section>
      <CutoffSection form={form} name="attendanceCutoffDate" start={start} end={end} />
    </FormScreen>
  );
}
