import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { Notice } from '../../../ui/Notice';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { useCheckInQueue, useQueuedCheckIns } from './queue/queueContext';

/** Includes other companies' check-ins: the reason may be that the user lost access to one. */
export function RejectedCheckIns(): ReactNode {
  const { t } = useTranslation();
  const { translateCode } = useErrorTranslator();
  const { formatInstant } = useAttendanceFormatter();
  const queue = useCheckInQueue();

  return useQueuedCheckIns().map(
    ({ id, kind, at, timeZone, plantName, rejection }) =>
      rejection && (
        <Notice
          key={id}
          tone="critical"
          message={t(`checkIn.rejected.${kind}`, {
            plantName,
            instant: formatInstant(at, timeZone),
            reason: translateCode(rejection),
          })}
          action={{ label: t('checkIn.rejected.dismiss'), onPress: () => queue.removeCheckIn(id) }}
        />
      ),
  );
}
