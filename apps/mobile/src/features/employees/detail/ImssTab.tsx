import { hasConfidentialFields, type EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { ImssProfileSection } from '../../payroll/imss/employee/ImssProfileSection';
import { VariableWagesSection } from '../../payroll/imss/employee/VariableWagesSection';
import { useEmployee, useSbc } from '../queries';
import { IdentifierRow } from './IdentifierRow';
import { InfonavitSection } from './InfonavitSection';
import { SbcSection } from './SbcSection';

export function ImssTab({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const canReadPayroll = useHasAccess({ payroll: 'read' });
  const employeeQuery = useEmployee(employee.id);
  const sbcQuery = useSbc(employee.id);
  if (!hasConfidentialFields(employee)) return null;

  return (
    <ScrollContent onRefresh={() => Promise.all([employeeQuery.refetch(), sbcQuery.refetch()])}>
      <Section>
        <IdentifierRow employee={employee} kind="nss" />
        {sbcQuery.data && (
          <Row title={t('companies.employerReg')} value={sbcQuery.data.employerReg} />
        )}
      </Section>
      <QueryView query={sbcQuery}>
        {({ derivation, profile }) => (
          <>
            <SbcSection derivation={derivation} />
            {derivation && canReadPayroll && (
              <VariableWagesSection
                employeeId={employee.id}
                bimesterStart={derivation.bimesterStart}
              />
            )}
            <ImssProfileSection employeeId={employee.id} profile={profile} />
          </>
        )}
      </QueryView>
      <InfonavitSection credit={employee} />
    </ScrollContent>
  );
}
