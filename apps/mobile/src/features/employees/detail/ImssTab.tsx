import { hasConfidentialFields, type EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { useCompany } from '../../companies/companyContext';
import { useEmployee, useSbc } from '../queries';
import { IdentifierRow } from './IdentifierRow';
import { InfonavitSection } from './InfonavitSection';
import { SbcSection } from './SbcSection';

export function ImssTab({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const { employerReg } = useCompany();
  const employeeQuery = useEmployee(employee.id);
  const sbcQuery = useSbc(employee.id);
  if (!hasConfidentialFields(employee)) return null;

  return (
    <ScrollContent onRefresh={() => Promise.all([employeeQuery.refetch(), sbcQuery.refetch()])}>
      <Section>
        <IdentifierRow employee={employee} kind="nss" />
        <Row title={t('companies.employerReg')} value={employerReg} />
      </Section>
      <QueryView query={sbcQuery}>
        {({ derivation }) => <SbcSection derivation={derivation} />}
      </QueryView>
      <InfonavitSection credit={employee} />
    </ScrollContent>
  );
}
