import { registrationMoveSchema } from '@workforce/domain/payroll/registrations/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { EmployeesField } from '../../employees/EmployeesField';
import { getRegistrationName } from './getRegistrationName';
import { useMoveEmployees } from './queries';

export function MoveEmployeesScreen({ route }: ScreenProps<'RegistrationMove'>): ReactNode {
  const { registration } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const canWrite = useHasAccess({ payroll: 'write' });
  const moveEmployees = useMoveEmployees(registration.id);
  const form = useZodForm(registrationMoveSchema, { employeeIds: [], validFrom: useToday() });
  const name = getRegistrationName(registration);

  return (
    <FormScreen
      title={t('registrations.move.title')}
      subtitle={name}
      form={form}
      submitLabel={t('registrations.move.submit')}
      isReadOnly={!canWrite}
      getConfirmation={({ employeeIds, validFrom }) => ({
        title: t('registrations.move.confirmTitle', { count: employeeIds.length }),
        message: t('registrations.move.confirmMessage', { name, date: formatDate(validFrom) }),
        confirmLabel: t('registrations.move.submit'),
      })}
      onSubmit={moveEmployees.mutateAsync}
    >
      <Section footnote={t('registrations.move.employeesHint')}>
        <EmployeesField form={form} name="employeeIds" label={t('registrations.employees')} />
      </Section>
      <Section footnote={t('registrations.move.dateHint')}>
        <DateField form={form} name="validFrom" label={t('employees.history.validFrom')} />
      </Section>
    </FormScreen>
  );
}
