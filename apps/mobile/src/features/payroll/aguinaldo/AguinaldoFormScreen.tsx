import { addCalendarMonths } from '@workforce/domain/calendar';
import { getYear } from '@workforce/domain/payroll/aguinaldo/workedDays';
import {
  getAguinaldoDeadline,
  suggestPaymentDate,
} from '@workforce/domain/payroll/yearlyRuns/deadlines';
import {
  newAguinaldoRunSchema,
  type NewAguinaldoRun,
} from '@workforce/domain/payroll/yearlyRuns/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { SwitchField } from '../../../ui/form/SwitchField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { CreationProgress } from '../yearlyRuns/CreationProgress';
import { ExistingRuns } from '../yearlyRuns/ExistingRuns';
import { IsrMethodField } from '../yearlyRuns/IsrMethodField';
import { useCreateAguinaldoRun } from '../yearlyRuns/queries';
import { YearSelector } from '../yearlyRuns/YearSelector';

export function AguinaldoFormScreen({ navigation }: ScreenProps<'AguinaldoForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const periodId = useNewRecordId();
  const createRun = useCreateAguinaldoRun();
  // In January, an aguinaldo is last year's.
  const initialYear = getYear(addCalendarMonths(today, -1));
  const form = useZodForm(newAguinaldoRunSchema, {
    year: initialYear,
    paymentDate: suggestPaymentDate(getAguinaldoDeadline(initialYear), today),
    isrMethod: 'article174',
    subtractsUnworkedDays: true,
  });
  const [year, paymentDate] = useWatch({ control: form.control, name: ['year', 'paymentDate'] });

  function selectYear(newYear: number): void {
    form.setValue('year', newYear);
    form.setValue('paymentDate', suggestPaymentDate(getAguinaldoDeadline(newYear), today));
    form.clearErrors();
  }

  async function saveRun(fields: NewAguinaldoRun): Promise<void> {
    await createRun.mutateAsync({ ...fields, id: periodId });
    if (navigation.isFocused()) navigation.replace('PayrollPeriod', { periodId });
  }

  return (
    <FormScreen
      title={t('aguinaldo.title')}
      form={form}
      submitLabel={t('yearlyRuns.calculate')}
      summary={createRun.isPending && <CreationProgress periodId={periodId} />}
      isReadOnly={!useHasAccess({ payroll: 'write' })}
      onSubmit={saveRun}
    >
      <YearSelector lastYear={getYear(today)} value={year} onChange={selectYear} />
      <ExistingRuns kind="aguinaldo" year={year} />
      <Section footnote={t('aguinaldo.scopeHint')}>
        <DateField
          form={form}
          name="paymentDate"
          label={t('yearlyRuns.paymentDate')}
          hint={t('aguinaldo.deadline')}
          warning={paymentDate > getAguinaldoDeadline(year) ? t('aguinaldo.late') : undefined}
        />
        <SwitchField
          form={form}
          name="subtractsUnworkedDays"
          label={t('aguinaldo.subtractsUnworkedDays')}
          hint={t('aguinaldo.subtractsHint')}
        />
      </Section>
      <IsrMethodField form={form} name="isrMethod" />
    </FormScreen>
  );
}
