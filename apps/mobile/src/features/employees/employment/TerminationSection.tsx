import { useNavigation } from '@react-navigation/native';
import { hasConfidentialFields, type EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';

/** The employee's termination, whether past or scheduled. */
export function TerminationSection({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const canWrite = useHasAccess({ employees: 'write' });
  if (!employee.terminationDate) return null;

  const isTerminated = employee.status === 'terminated';
  const record = hasConfidentialFields(employee) ? employee : undefined;
  return (
    <Section title={isTerminated ? undefined : t('employment.scheduledTermination')}>
      <Row title={t('employment.terminationDate')} value={formatDate(employee.terminationDate)} />
      {record?.terminationCause && (
        <Row
          title={t('employment.cause')}
          value={t(`employment.causes.${record.terminationCause}`)}
        />
      )}
      {record && isTerminated && (
        <Button
          variant="text"
          icon="account-reactivate-outline"
          label={t('employment.rehire.action')}
          isDisabled={!canWrite}
          onPress={() => navigation.navigate('RehireForm', { employee: record })}
        />
      )}
    </Section>
  );
}
