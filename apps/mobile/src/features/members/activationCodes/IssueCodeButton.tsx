import { useNavigation } from '@react-navigation/native';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import { employeeInvitationRule } from '@workforce/domain/members/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useHasAccess } from '../../companies/companyContext';
import { useIssueActivationCode, usePendingActivationCode } from './queries';

/** Asks for confirmation if the new code replaces a valid code or a linked account. */
export function IssueCodeButton({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const canIssue = useHasAccess(employeeInvitationRule);
  const issueCode = useIssueActivationCode();
  const hasValidCode = usePendingActivationCode(employee.id).data?.isExpired === false;
  const isReplacement = employee.isLinked || hasValidCode;

  function confirmReplacement(): Promise<boolean> {
    const messageKey = hasValidCode ? 'replacesCode' : 'replacesAccount';
    return requestConfirmation({
      title: t('members.activationCodes.replaceTitle'),
      message: t(`members.activationCodes.${messageKey}`, { name: employee.name }),
      confirmLabel: t('members.activationCodes.create'),
    });
  }

  async function showNewCode(): Promise<void> {
    if (isReplacement && !(await confirmReplacement())) return;
    const activationCode = await issueCode.mutateAsync(employee.id);
    navigation.navigate('ActivationCode', { employee, activationCode });
  }

  return (
    <Button
      variant="text"
      icon="qrcode"
      label={t(`members.activationCodes.${isReplacement ? 'showNew' : 'show'}`)}
      isDisabled={!canIssue}
      requiresConnection
      onPress={showNewCode}
    />
  );
}
