import {
  hasConfidentialFields,
  type Employee,
  type EmployeeProfile,
} from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { AppAccessSection } from './AppAccessSection';
import { IdentifiersSection } from './IdentifiersSection';
import { InfonavitSection } from './InfonavitSection';
import { PaySection } from './PaySection';

export function ProfileSections({ employee }: { employee: Employee | EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <>
      <Section>
        <Row
          title={t('projects.project')}
          value={employee.projectName ?? t('employees.noProject')}
        />
        {employee.plantName && (
          <Row title={t('projects.plants.plant')} value={employee.plantName} />
        )}
        <Row title={t('employees.fields.hireDate')} value={formatDate(employee.hireDate)} />
      </Section>
      {hasConfidentialFields(employee) && (
        <>
          <PaySection employee={employee} />
          <AppAccessSection employee={employee} />
          <IdentifiersSection employee={employee} />
          <InfonavitSection credit={employee} />
        </>
      )}
    </>
  );
}
