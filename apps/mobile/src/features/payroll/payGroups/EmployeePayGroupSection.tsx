import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useEmployeePayGroup } from './queries';
import { usePayGroupName } from './usePayGroupOptions';

/** Shows nothing in a company that has only its main group. */
export function EmployeePayGroupSection({ employeeId }: { employeeId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const employee = useEmployeePayGroup(employeeId).data;
  const groupName = usePayGroupName(employee?.payGroupId);
  if (!employee || !groupName) return null;

  const { payGroupId, validFrom } = employee;
  return (
    <Section>
      <Row
        icon="account-group-outline"
        title={t('payGroups.group')}
        subtitle={
          validFrom
            ? `${groupName} · ${t('payGroups.since', { date: formatDate(validFrom) })}`
            : groupName
        }
        onPress={() => navigation.navigate('PayGroupMove', { payGroupId, employee })}
      />
    </Section>
  );
}
