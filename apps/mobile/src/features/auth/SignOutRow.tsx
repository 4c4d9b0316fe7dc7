import { formatLoginName } from '@workforce/domain/auth/usernames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../ui/feedback/feedbackContext';
import { Row } from '../../ui/layout/Row';
import { useSession } from './session/sessionContext';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { user, signOut } = useSession();
  const { requestConfirmation } = useFeedback();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOutTitle'),
      message: t('auth.signOutMessage', { loginName: formatLoginName(user) }),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return <Row icon="logout" tone="critical" title={t('auth.signOut')} onPress={confirmSignOut} />;
}
