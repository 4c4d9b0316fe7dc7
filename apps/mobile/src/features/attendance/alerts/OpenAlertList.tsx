import { useNavigation } from '@react-navigation/native';
import type { Alert } from '@workforce/domain/attendance/alertSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../../api/pagedQuery';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { PagedList } from '../../../ui/query/PagedList';
import { CallableRow } from '../day/CallableRow';
import { includeRefetch } from '../day/includeRefetch';
import { AlertDetails } from './AlertDetails';
import { useAlertLabels } from './useAlertLabels';

interface OpenAlertListProps {
  query: PagedQuery<Alert>;
  header: ReactNode;
  /** Refetches what `header` shows. */
  onRefresh: () => Promise<unknown>;
}

/** The open alerts of every day, grouped by severity. */
export function OpenAlertList({ query, header, onRefresh }: OpenAlertListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAlertShift, getSeverityGroup } = useAlertLabels();
  return (
    <PagedList
      query={includeRefetch(query, onRefresh)}
      header={header}
      emptyState={
        <Section title={t('attendance.alerts.title')}>
          <Row icon="check-circle-outline" title={t('attendance.alerts.empty')} />
        </Section>
      }
      getGroup={getSeverityGroup}
      renderRow={(alert) => (
        <CallableRow
          name={alert.employeeName}
          subtitle={formatAlertShift(alert)}
          phone={alert.phone}
          onPress={() => navigation.navigate('ResolveAlert', { alert })}
        >
          <AlertDetails alert={alert} />
        </CallableRow>
      )}
    />
  );
}
