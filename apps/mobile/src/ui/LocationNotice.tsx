import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import type { LocationFailure } from '../device/locatePhone';
import { Notice } from './Notice';

interface LocationNoticeProps {
  failure: LocationFailure;
  onRetry: () => unknown;
}

/** Explains why there is no position, and offers the settings link or Retry. */
export function LocationNotice({ failure, onRetry }: LocationNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { location } = useDevice();
  const action =
    failure === 'unavailable'
      ? { label: t('common.retry'), onPress: onRetry }
      : { label: t('common.location.openSettings'), onPress: location.openSettings };
  return <Notice tone="warning" message={t(`common.location.${failure}`)} action={action} />;
}
