import { useNavigation } from '@react-navigation/native';
import type { Alert } from '@workforce/domain/attendance/alertSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { StatusChip } from '../../../ui/StatusChip';
import { severityStyles } from '../statusStyles';
import { useAlerts } from './queries';

export function ShiftAlerts({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderAlert(alert: Alert): ReactNode {
    const title = t(`attendance.alerts.types.${alert.type}`);
    const label = t(`attendance.alerts.statuses.${alert.status}`);
    return alert.status === 'open' ? (
      <Row
        key={alert.id}
        title={title}
        trailing={<StatusChip {...severityStyles[alert.severity]} label={label} />}
        onPress={() => navigation.navigate('ResolveAlert', { alert })}
      />
    ) : (
      <Row
        key={alert.id}
        title={title}
        subtitle={alert.note ?? t('attendance.alerts.resolvedAutomatically')}
        trailing={<StatusChip tone="neutral" icon="check" label={label} />}
      />
    );
  }

  return (
    <QueryView query={useAlerts({ shiftId })}>
      {(alerts) =>
        alerts.length > 0 && (
          <Section title={t('attendance.alerts.title')}>{alerts.map(renderAlert)}</Section>
        )
      }
    </QueryView>
  );
}
