import { employeeIdentifierKinds, type Employee } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/layout/Section';
import { IdentifierRow } from './IdentifierRow';

export function IdentifiersSection({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('employees.identifiers')}>
      {employeeIdentifierKinds.map((kind) => (
        <IdentifierRow key={kind} employee={employee} kind={kind} />
      ))}
    </Section>
  );
}
