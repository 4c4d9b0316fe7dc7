import type { LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { StatusChip } from '../../../../ui/StatusChip';
import { useToday } from '../../../companies/useToday';

export function DeadlineChip({ deadline }: { deadline: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const date = useFormatter().formatDay(deadline);
  const today = useToday();
  if (deadline < today) {
    return (
      <StatusChip tone="critical" icon="alert-circle" label={t('imss.idse.wasDue', { date })} />
    );
  }
  if (deadline === today) {
    return <StatusChip tone="warning" icon="clock-alert-outline" label={t('imss.idse.dueToday')} />;
  }
  return <StatusChip tone="neutral" icon="clock-outline" label={t('imss.idse.due', { date })} />;
}
