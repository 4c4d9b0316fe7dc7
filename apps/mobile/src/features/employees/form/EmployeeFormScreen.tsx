import {
  employeeFormSchema,
  employeeIdentifierKinds,
  type EmployeeFormValues,
} from '@workforce/domain/employees/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { getChangedFields } from '../../../ui/form/getChangedFields';
import { IdentifierField } from '../../../ui/form/IdentifierField';
import { SwitchRow } from '../../../ui/form/SwitchField';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { useCreateEmployee, useUpdateEmployee } from '../queries';
import { EmploymentFields } from './EmploymentFields';
import { createEmptyValues, mapEmployeeToValues } from './formValues';
import { InfonavitCreditFields } from './InfonavitCreditFields';
import { useOfferExistingRecord } from './useOfferExistingRecord';

const nameFields = ['givenNames', 'paternalSurname', 'maternalSurname'] as const;

export function EmployeeFormScreen({ route, navigation }: ScreenProps<'EmployeeForm'>): ReactNode {
  const { employee } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const canWrite = useHasAccess({ employees: 'write' });
  const newEmployeeId = useNewRecordId();
  const createEmployee = useCreateEmployee();
  const updateEmployee = useUpdateEmployee();
  const offerExistingRecord = useOfferExistingRecord();
  const [isOnboarding, setIsOnboarding] = useState(false);
  const form = useZodForm(
    employeeFormSchema,
    employee ? mapEmployeeToValues(employee) : createEmptyValues(today),
  );

  async function saveEmployee(values: EmployeeFormValues): Promise<void> {
    if (employee) {
      const { employeeNumber, dailyWage, ...changes } = getChangedFields(
        mapEmployeeToValues(employee),
        values,
      );
      await updateEmployee.mutateAsync({
        ...changes,
        id: employee.id,
        employeeNumber: employeeNumber ?? undefined,
        dailyWage: dailyWage ?? undefined,
      });
    } else {
      await createEmployee.mutateAsync({
        ...values,
        id: newEmployeeId,
        dailyWage: values.dailyWage ?? '',
        status: isOnboarding ? 'onboarding' : 'active',
      });
      if (navigation.isFocused()) navigation.replace('Employee', { employeeId: newEmployeeId });
    }
  }

  return (
    <FormScreen
      title={t(employee ? 'employees.edit' : 'employees.new')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={(values) => saveEmployee(values).catch(offerExistingRecord)}
    >
      <Section>
        {nameFields.map((name) => (
          <TextField
            key={name}
            form={form}
            name={name}
            kind="name"
            isNullable={name !== 'givenNames'}
            label={t(`employees.fields.${name}`)}
          />
        ))}
        <TextField
          form={form}
          name="phone"
          kind="phone"
          isNullable
          label={t('employees.fields.phone')}
        />
      </Section>
      {!employee && (
        <Section footnote={t('employees.form.onboardingHint')}>
          <SwitchRow
            label={t('employees.form.onboarding')}
            value={isOnboarding}
            onChange={setIsOnboarding}
          />
        </Section>
      )}
      <EmploymentFields form={form} employee={employee} />
      <Section title={t('employees.identifiers')} footnote={t('employees.form.identifiersHint')}>
        {employeeIdentifierKinds.map((kind) => (
          <IdentifierField
            key={kind}
            form={form}
            name={kind}
            kind={kind}
            isNullable
            label={t(`employees.fields.${kind}`)}
          />
        ))}
      </Section>
      <InfonavitCreditFields form={form} />
    </FormScreen>
  );
}
