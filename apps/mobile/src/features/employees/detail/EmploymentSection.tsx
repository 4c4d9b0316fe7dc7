import { useNavigation } from '@react-navigation/native';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import { formatPhone } from '@workforce/domain/phones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';

export function EmploymentSection({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { position, projectName, plantName, hireDate, phone } = employee;
  return (
    <Section>
      {position && <Row title={t('employees.fields.position')} value={position} />}
      <Row
        title={t('projects.project')}
        value={projectName ?? t('employees.noProject')}
        onPress={() => navigation.navigate('AssignmentHistory', { employee })}
      />
      {plantName && <Row title={t('projects.plants.plant')} value={plantName} />}
      <Row title={t('employees.fields.hireDate')} value={formatDate(hireDate)} />
      {phone && <Row title={t('employees.fields.phone')} value={formatPhone(phone)} />}
    </Section>
  );
}
