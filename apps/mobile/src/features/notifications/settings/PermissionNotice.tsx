import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { useNotificationPermission } from '../../../device/hooks';
import { Notice } from '../../../ui/Notice';

/** Says why this phone receives nothing, and offers the step that changes it. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const permission = useNotificationPermission();
  if (permission === 'granted') return null;

  const actions = {
    undetermined: { label: t('notifications.turnOn'), onPress: notifications.requestPermission },
    denied: { label: t('common.location.openSettings'), onPress: notifications.openSettings },
    unavailable: undefined,
  };
  return (
    <Notice
      tone="warning"
      message={t(`notifications.permission.${permission}`)}
      action={actions[permission]}
    />
  );
}
