import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSection } from '../../../navigation/sections';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { EmployeeEntries } from '../../payroll/entries/EmployeeEntries';
import { OpeningRow } from '../../payroll/openings/OpeningRow';
import { EmployeePayGroupSection } from '../../payroll/payGroups/EmployeePayGroupSection';
import { PayslipRow } from '../../portal/PayslipRow';
import { useEmployeePayslips } from '../queries';

export function PayrollTab({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  return (
    <PagedList
      query={useEmployeePayslips(employee.id)}
      header={
        <>
          <EmployeePayGroupSection employeeId={employee.id} />
          <EmployeeEntries id={employee.id} name={employee.name} />
          <OpeningRow employeeId={employee.id} />
        </>
      }
      getGroup={() => ({ key: 'payslips', title: t('payrollEntries.payslips') })}
      renderRow={(payslip) => <PayslipRow payslip={payslip} />}
      emptyState={
        <EmptyState
          icon="receipt-text-outline"
          title={t('portal.emptyTitle')}
          message={t('employees.noPayslips')}
          action={{ label: t('employees.openPayroll'), onPress: () => openSection('Payroll') }}
        />
      }
    />
  );
}
