import type { Employee } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../ui/form/DateField';
import { RecordField } from '../../../ui/form/RecordField';
import { SwitchField } from '../../../ui/form/SwitchField';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/layout/Section';
import { ActiveProjectSheet } from '../../projects/ProjectSheet';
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
        <RecordField
          form={form}
          name="projectId"
          label={t('projects.project')}
          Sheet={ActiveProjectSheet}
          initialName={employee?.projectName}
          nullLabel={t('employees.noProject')}
        />
      </Section>
      <Section title={t('employees.pay')}>
        <TextField
          form={form}
          name="dailyWage"
          kind="decimal"
          unit="MXN"
          label={t('employees.fields.dailyWage')}
          hint={employee && t('employees.form.wageHint')}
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
