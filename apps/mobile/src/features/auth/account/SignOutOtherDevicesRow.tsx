import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { Row } from '../../../ui/layout/Row';
import { useSignOutOtherDevices } from './queries';

export function SignOutOtherDevicesRow(): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation, showMessage } = useFeedback();
  const { translateError } = useErrorTranslator();
  const signOutOtherDevices = useSignOutOtherDevices();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('auth.account.otherDevices.confirmTitle'),
      message: t('auth.account.otherDevices.confirmMessage'),
      confirmLabel: t('auth.account.otherDevices.confirm'),
    });
    if (!isConfirmed) return;

    await signOutOtherDevices.mutateAsync().then(
      () => showMessage(t('auth.account.otherDevices.signedOut')),
      (error: unknown) => showMessage(translateError(error)),
    );
  }

  return (
    <Row
      icon="cellphone-remove"
      tone="info"
      title={t('auth.account.otherDevices.title')}
      trailing={
        signOutOtherDevices.isPending && <ActivityIndicator aria-label={t('common.loading')} />
      }
      onPress={confirmSignOut}
    />
  );
}
