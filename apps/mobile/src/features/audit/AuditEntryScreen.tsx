import type { AuditEntry } from '@workforce/domain/audit/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/screenParams';
import { Row } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { Section } from '../../ui/layout/Section';
import { PagedList } from '../../ui/query/PagedList';
import { useCompany } from '../companies/companyContext';
import { ActionIcon } from './ActionIcon';
import { useAuditRecords } from './queries';
import { RecordDetails } from './RecordDetails';
import { useEntrySummary } from './useEntrySummary';
import { useRecordFormatter } from './useRecordFormatter';

function EntrySummary({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatter();
  const { timeZone } = useCompany();
  return (
    <Section>
      <Row
        leading={<ActionIcon action={entry.action} />}
        title={useEntrySummary(entry)}
        subtitle={t('audit.companyTime', { instant: formatDateTime(entry.at, timeZone) })}
      />
      {entry.recordCount > 1 && (
        <Row title={t('audit.records')} value={formatNumber(entry.recordCount)} />
      )}
    </Section>
  );
}

/** The entry holds all of it, so this also opens offline. */
function SingleRecord({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const unchangedFields = useRecordFormatter().formatUnchangedFields(entry);
  return (
    <ScrollContent>
      <EntrySummary entry={entry} />
      <RecordDetails entry={entry} record={entry.record} />
      {unchangedFields.length > 0 && (
        <Section title={t('audit.unchanged')}>
          {unchangedFields.map(({ field, label, value }) => (
            <Row key={field} title={label} value={value} />
          ))}
        </Section>
      )}
    </ScrollContent>
  );
}

function RecordList({ entry }: { entry: AuditEntry }): ReactNode {
  return (
    <PagedList
      query={useAuditRecords(entry.id)}
      header={<EntrySummary entry={entry} />}
      getGroup={({ id }) => ({ key: id })}
      renderRow={(record) => <RecordDetails entry={entry} record={record} />}
      emptyState={null}
    />
  );
}

export function AuditEntryScreen({ route }: ScreenProps<'AuditEntry'>): ReactNode {
  const { t } = useTranslation();
  const { entry } = route.params;
  return (
    <Screen title={t('audit.entryTitle')}>
      {entry.recordCount > 1 ? <RecordList entry={entry} /> : <SingleRecord entry={entry} />}
    </Screen>
  );
}
