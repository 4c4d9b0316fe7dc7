import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { PagedList } from '../../../ui/query/PagedList';
import { ChipLine } from '../../../ui/ChipLine';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { AlertChip } from './AlertChip';
import { useAlerts } from './queries';

interface OpenAlertListProps {
  plantId: string | undefined;
  header: ReactNode;
}

/** The open alerts of every day, grouped by severity. */
export function OpenAlertList({ plantId, header }: OpenAlertListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShift } = useAttendanceFormatter();
  return (
    <PagedList
      query={useAlerts({ status: 'open', plantId })}
      header={header}
      emptyState={
        <Section title={t('attendance.alerts.title')}>
          <Row icon="check-circle-outline" title={t('attendance.alerts.empty')} />
        </Section>
      }
      getGroup={({ severity }) => ({
        key: severity,
        title: t(`attendance.alerts.severities.${severity}`),
      })}
      renderRow={(alert) => (
        <Row
          title={alert.employeeName}
          subtitle={formatShift(alert)}
          onPress={() => navigation.navigate('ResolveAlert', { alert })}
        >
          <ChipLine chip={<AlertChip alert={alert} />} text={alert.plantName} />
        </Row>
      )}
    />
  );
}
