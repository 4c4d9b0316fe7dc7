import type { Alert } from '@workforce/domain/attendance/alertSchemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';

interface AlertLabels {
  /** `Jan 15, 06:00 · Planta Apodaca` */
  formatAlertShift(alert: Pick<Alert, 'date' | 'start' | 'plantName'>): string;
  getSeverityGroup(alert: Alert): { key: string; title: string };
}

export function useAlertLabels(): AlertLabels {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  return {
    formatAlertShift: ({ date, start, plantName }) => `${formatDay(date)}, ${start} · ${plantName}`,
    getSeverityGroup: ({ severity }) => ({
      key: severity,
      title: t(`attendance.alerts.severities.${severity}`),
    }),
  };
}
