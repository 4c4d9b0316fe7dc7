import { terminationCauses, terminationSchema } from '@workforce/domain/employees/employment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { SelectField } from '../../../ui/form/SelectField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useToday } from '../../companies/useToday';
import { EmployeeRow } from '../EmployeeRow';
import { useTerminateEmployee } from './queries';

export function TerminationFormScreen({ route }: ScreenProps<'TerminationForm'>): ReactNode {
  const { employee } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const terminateEmployee = useTerminateEmployee(employee.id);
  const form = useZodForm(terminationSchema, { date: useToday() });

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
      onSubmit={(termination) => terminateEmployee.mutateAsync(termination)}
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
    </FormScreen>
  );
}
