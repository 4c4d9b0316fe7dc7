import type { CorrectionRequest } from '@workforce/domain/attendance/corrections/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { useDayFormatter } from '../history/useDayFormatter';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { correctionStatusStyles } from './statusStyles';

/** What the employee asks and why, and the decision once there is one. */
export function RequestDetails({ request }: { request: CorrectionRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatWorkedTimes } = useDayFormatter();
  const { formatInstant } = useAttendanceFormatter();
  const { type, reason, status, decidedAt, decidedByName, decisionReason, timeZone } = request;
  const change = type === 'worked' ? formatWorkedTimes(request) : t('corrections.types.excused');

  return (
    <>
      <AppText variant="strong">{t('corrections.requested', { change })}</AppText>
      <AppText variant="secondary">“{reason}”</AppText>
      {decisionReason && (
        <AppText variant="secondary" tone={correctionStatusStyles[status].tone}>
          {t('corrections.response', { reason: decisionReason })}
        </AppText>
      )}
      {decidedAt && (
        <AppText variant="caption">
          {decidedByName} · {formatInstant(decidedAt, timeZone)}
        </AppText>
      )}
    </>
  );
}
