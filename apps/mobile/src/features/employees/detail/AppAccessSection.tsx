import { useNavigation } from '@react-navigation/native';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import { employeeInvitationRule } from '@workforce/domain/members/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { StatusChip } from '../../../ui/StatusChip';
import { useHasAccess } from '../../companies/companyContext';
import { IssueCodeButton } from '../../members/activationCodes/IssueCodeButton';
import { PendingCodeRow } from '../../members/activationCodes/PendingCodeRow';
import { usePendingActivationCode } from '../../members/activationCodes/queries';
import { InvitationRow } from './InvitationRow';

export function AppAccessSection({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canInvite = useHasAccess(employeeInvitationRule);
  const { data: pendingCode } = usePendingActivationCode(employee.id);
  const hint = t(`members.activationCodes.${employee.isLinked ? 'linkedHint' : 'unlinkedHint'}`);

  const accountStatus = employee.isLinked ? (
    <StatusChip tone="success" icon="cellphone-check" label={t('employees.access.linked')} />
  ) : (
    <StatusChip tone="neutral" icon="cellphone-off" label={t('employees.access.notLinked')} />
  );

  return (
    <Section
      title={t('employees.access.title')}
      footnote={canInvite ? hint : t('employees.access.requiredLevels')}
    >
      <View>
        <Row title={t('employees.access.account')} trailing={accountStatus} />
        {canInvite && <InvitationRow employeeId={employee.id} />}
      </View>
      {canInvite && pendingCode && (
        <PendingCodeRow employeeName={employee.name} pendingCode={pendingCode} />
      )}
      <IssueCodeButton employee={employee} />
      <Button
        variant="text"
        icon="email-plus-outline"
        label={t('members.invitations.inviteByEmail')}
        isDisabled={!canInvite}
        onPress={() => navigation.navigate('EmployeeInvitation', { employee })}
      />
    </Section>
  );
}
