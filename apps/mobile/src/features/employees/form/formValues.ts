import type { LocalDate } from '@workforce/domain/calendar';
import {
  MAX_WORK_DAYS_PER_WEEK,
  type Employee,
  type EmployeeFormValues,
} from '@workforce/domain/employees/schemas';
import { formatPhone } from '@workforce/domain/phones';
import type { UseFormReturn } from 'react-hook-form';

export type EmployeeForm = UseFormReturn<EmployeeFormValues, unknown, EmployeeFormValues>;

export function createEmptyValues(hireDate: LocalDate): EmployeeFormValues {
  return {
    givenNames: '',
    paternalSurname: null,
    maternalSurname: null,
    phone: null,
    position: null,
    employeeNumber: null,
    hireDate,
    projectId: null,
    dailyWage: '',
    workDaysPerWeek: MAX_WORK_DAYS_PER_WEEK,
    appliesSubsidy: true,
    curp: null,
    rfc: null,
    nss: null,
    clabe: null,
    infonavitCredit: null,
    infonavitCreditType: null,
    infonavitCreditValue: null,
    infonavitStartDate: null,
  };
}

export function mapEmployeeToValues(employee: Employee): EmployeeFormValues {
  const creditValue = employee.infonavitCreditValue;
  return {
    ...employee,
    phone: employee.phone && formatPhone(employee.phone),
    // The field shows `20`, not the API's `20.0000`.
    infonavitCreditValue: creditValue && String(Number(creditValue)),
  };
}
