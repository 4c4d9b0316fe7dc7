import { findPeriodDateErrors, periodChangesSchema } from '@workforce/domain/payroll/periodSchemas';
import { createFieldCheck } from '@workforce/domain/validation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { AppText } from '../../../ui/AppText';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { getChangedFields } from '../../../ui/form/getChangedFields';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { CutoffSection } from './CutoffSection';
import { useUpdatePeriod } from './queries';
import { usePeriodTitle } from './usePeriodTitle';

export function PeriodEditScreen({ route }: ScreenProps<'PayrollPeriodEdit'>): ReactNode {
  const { period } = route.params;
  const { start, end, paymentDate, attendanceCutoffDate } = period;
  const { t } = useTranslation();
  const formatTitle = usePeriodTitle();
  const canWrite = useHasAccess({ payroll: 'write' });
  const updatePeriod = useUpdatePeriod(period.id);
  const form = useZodForm(
    periodChangesSchema.check(
      createFieldCheck((changes) => findPeriodDateErrors({ start, end, ...changes })),
    ),
    { paymentDate, attendanceCutoffDate },
  );

  return (
    <FormScreen
      title={t('payroll.periods.editDates')}
      subtitle={formatTitle(period)}
      form={form}
      isReadOnly={!canWrite}
      summary={
        period.status === 'calculated' && (
          <AppText variant="secondary">{t('payroll.periods.editSummary')}</AppText>
        )
      }
      onSubmit={(fields) => updatePeriod.mutateAsync(getChangedFields(period, fields))}
    >
      <Section footnote={t('payroll.periods.paymentDateHint')}>
        <DateField form={form} name="paymentDate" label={t('payroll.periods.paymentDate')} />
      </Section>
      {period.kind === 'ordinary' && (
        <CutoffSection form={form} name="attendanceCutoffDate" start={start} end={end} />
      )}
    </FormScreen>
  );
}
