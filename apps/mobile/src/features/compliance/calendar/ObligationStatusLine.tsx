import { countDays } from '@workforce/domain/calendar';
import { getObligationStatus } from '@workforce/domain/compliance/calendar/obligations';
import type { Obligation, ObligationStatus } from '@workforce/domain/compliance/calendar/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { ChipLine } from '../../../ui/ChipLine';
import { StatusChip, type StatusStyle } from '../../../ui/StatusChip';
import { useToday } from '../../companies/useToday';

const URGENT_DAY_COUNT = 3;

export const obligationStatusStyles: Record<ObligationStatus, StatusStyle> = {
  pending: { tone: 'info', icon: 'clock-outline' },
  overdue: { tone: 'critical', icon: 'alert-circle-outline' },
  filed: { tone: 'success', icon: 'check' },
};

/** By the phone's clock, so that a cached obligation shows the right days offline. */
export function ObligationStatusLine({ obligation }: { obligation: Obligation }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const today = useToday();
  const { filing, dueDate } = obligation;
  const status = getObligationStatus(obligation, today);
  const daysLeft = countDays(today, dueDate) - 1;
  const { tone, icon } = obligationStatusStyles[status];
  const isUrgent = status === 'pending' && daysLeft <= URGENT_DAY_COUNT;

  function getText(): string {
    if (filing) return filing.fileKey ? formatDay(filing.filedDate) : t('taxCalendar.noReceipt');
    if (daysLeft < 0) return t('taxCalendar.daysLate', { count: -daysLeft });
    return daysLeft === 0
      ? t('taxCalendar.dueToday')
      : t('taxCalendar.daysLeft', { count: daysLeft });
  }

  return (
    <ChipLine
      chip={
        <StatusChip
          tone={isUrgent ? 'warning' : tone}
          icon={icon}
          label={t(`taxCalendar.statuses.${status}`)}
        />
      }
      text={getText()}
    />
  );
}
