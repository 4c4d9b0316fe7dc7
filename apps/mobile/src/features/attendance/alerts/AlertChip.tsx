import type { Alert } from '@workforce/domain/attendance/alertSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../ui/StatusChip';
import { severityStyles } from '../statusStyles';

export function AlertChip({ alert }: { alert: Pick<Alert, 'type' | 'severity'> }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusChip
      {...severityStyles[alert.severity]}
      label={t(`attendance.alerts.types.${alert.type}`)}
    />
  );
}
