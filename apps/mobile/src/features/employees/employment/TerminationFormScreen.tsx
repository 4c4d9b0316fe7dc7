import {
  terminationCauses,
  terminationSchema,
  type Termination,
} from '@workforce/domain/employees/employment';
import { defaultReasons } from '@workforce/domain/payroll/settlements/reasons';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { SelectField } from '../../../ui/form/SelectField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { SettlementPreview } from '../../payroll/settlements/SettlementPreview';
import { useSettlementForm } from '../../payroll/settlements/useSettlementForm';
import { EmployeeRow } from '../EmployeeRow';
import { useTerminateEmployee } from './queries';

export function TerminationFormScreen({
  route,
  navigation,
}: ScreenProps<'TerminationForm'>): ReactNode {
  const { employee } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const terminateEmployee = useTerminateEmployee(employee.id);
  const form = useZodForm(terminationSchema, { date: useToday() });
  const [terminationDate, cause] = useWatch({ control: form.control, name: ['date', 'cause'] });
  const canReadPayroll = useHasAccess({ payroll: 'read' });
  const canWritePayroll = useHasAccess({ payroll: 'write' });
  const settlementForm = useSettlementForm({ reason: 'resignation' });
  const { setValue: setSettlementValue } = settlementForm;

  useEffect(() => {
    if (cause) setSettlementValue('reason', defaultReasons[cause]);
  }, [setSettlementValue, cause]);

  async function handleSubmit(termination: Termination): Promise<void> {
    await terminateEmployee.mutateAsync(termination);
    if (!canWritePayroll) return;
    navigation.replace('NewSettlement', {
      employeeId: employee.id,
      employeeName: employee.name,
      terminationDate: termination.date,
      values: settlementForm.getValues(),
    });
  }

  return (
    <FormScreen
      title={t('employment.termination.title')}
      submitLabel={t('employment.termination.action')}
      form={form}
      getConfirmation={({ date }) => ({
        title: t('employment.termination.confirmTitle', { name: employee.name }),
        message: t('employment.termination.confirmMessage', { date: formatDate(date) }),
        confirmLabel: t('employment.termination.action'),
        isDestructive: true,
      })}
      onSubmit={handleSubmit}
    >
      <Section>
        <EmployeeRow employee={employee} />
      </Section>
      <Section footnote={t('employment.termination.hint')}>
        <DateField form={form} name="date" label={t('employment.terminationDate')} />
        <SelectField
          form={form}
          name="cause"
          label={t('employment.cause')}
          options={terminationCauses.map((value) => ({
            value,
            label: t(`employment.causes.${value}`),
          }))}
        />
      </Section>
      {canReadPayroll && cause && (
        <SettlementPreview
          title={t('payrollSettlements.preview')}
          form={settlementForm}
          employeeId={employee.id}
          terminationDate={terminationDate}
        />
      )}
    </FormScreen>
  );
}
