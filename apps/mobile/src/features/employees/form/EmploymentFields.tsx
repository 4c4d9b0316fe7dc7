import type { Employee } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../ui/form/DateField';
import { SwitchField } from '../../../ui/form/SwitchField';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/layout/Section';
import { ProjectField } from '../../projects/ProjectField';
import type { EmployeeForm } from './formValues';

interface EmploymentFieldsProps {
  form: EmployeeForm;
  /** Undefined for a new employee. */
  employee: Employee | undefined;
}

export function EmploymentFields({ form, employee }: EmploymentFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('employees.employment')}>
        <TextField
          form={form}
          name="employeeNumber"
          kind="code"
          isNullable={!employee}
          label={t('employees.fields.employeeNumber')}
          hint={employee ? undefined : t('employees.form.numberHint')}
        />
        <DateField form={form} name="hireDate" label={t('employees.fields.hireDate')} />
        <TextField form={form} name="position" isNullable label={t('employees.fields.position')} />
        <ProjectField form={form} name="projectId" initialName={employee?.projectName} />
      </Section>
      <Section title={t('employees.pay')}>
        <TextField
          form={form}
          name="dailyWage"
          kind="decimal"
          unit="MXN"
          label={t('employees.fields.dailyWage')}
          isNullable={employee?.dailyWage === null}
          hint={
            employee &&
            t(
              `employees.form.${employee.status === 'onboarding' ? 'startingWageHint' : 'wageHint'}`,
            )
          }
        />
        <TextField
          form={form}
          name="workDaysPerWeek"
          kind="integer"
          label={t('employees.fields.workDaysPerWeek')}
        />
        <SwitchField
          form={form}
          name="appliesSubsidy"
          label={t('employees.fields.appliesSubsidy')}
          hint={t('employees.form.subsidyHint')}
        />
      </Section>
    </>
  );
}
