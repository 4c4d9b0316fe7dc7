import { wageFieldsSchema } from '@workforce/domain/employees/wages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { EmployeeRow } from '../EmployeeRow';
import { useEmployee } from '../queries';
import { useSetWage } from './queries';
import { RemoveWageButton } from './RemoveWageButton';

/** Adds a wage change or, with `wage`, corrects or removes that one. */
export function WageFormScreen({ route, navigation }: ScreenProps<'WageForm'>): ReactNode {
  const { employeeId, wage } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const canWrite = useHasAccess({ employees: 'write' });
  const employee = useEmployee(employeeId).data;
  const setWage = useSetWage(employeeId);
  const form = useZodForm(wageFieldsSchema, wage ?? { dailyWage: '', validFrom: today });

  return (
    <FormScreen
      title={t(wage ? 'employees.wages.correct' : 'employees.wages.change')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={(fields) => setWage.mutateAsync(fields)}
    >
      {employee && (
        <Section>
          <EmployeeRow employee={employee} />
        </Section>
      )}
      <Section footnote={t('employees.wages.payrollHint')}>
        <TextField
          form={form}
          name="dailyWage"
          kind="decimal"
          unit="MXN"
          label={t('employees.fields.dailyWage')}
        />
        {wage ? (
          <Row title={t('employees.history.validFrom')} value={formatDate(wage.validFrom)} />
        ) : (
          <DateField form={form} name="validFrom" label={t('employees.history.validFrom')} />
        )}
      </Section>
      {wage && <RemoveWageButton wage={wage} onRemoved={navigation.goBack} />}
    </FormScreen>
  );
}
