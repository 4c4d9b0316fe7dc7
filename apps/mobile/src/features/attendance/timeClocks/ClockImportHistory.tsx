import type { ClockImport } from '@workforce/domain/attendance/timeClocks/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { PagedList } from '../../../ui/query/PagedList';
import { useClockImports } from './queries';

const COUNT_NAMES = ['newCount', 'duplicateCount', 'skippedCount'] as const;

interface ClockImportHistoryProps {
  plantName: string | undefined;
  onChoosePlant: () => void;
}

function ClockImportRow({ clockImport }: { clockImport: ClockImport }): ReactNode {
  const { plantName, timeZone, startDate, endDate, authorName, createdAt } = clockImport;
  const { t } = useTranslation();
  const { formatDateRange, formatDateTime } = useFormatter();
  const counts = COUNT_NAMES.filter((name) => clockImport[name] > 0).map((name) =>
    t(`timeClocks.history.${name}`, { count: clockImport[name] }),
  );
  return (
    <Row title={formatDateRange(startDate, endDate)} subtitle={plantName}>
      <AppText variant="secondary">{counts.join(' · ')}</AppText>
      <AppText variant="caption">{`${authorName} · ${formatDateTime(createdAt, timeZone)}`}</AppText>
    </Row>
  );
}

/** The clock's plant, which file to choose, and the company's earlier imports. */
export function ClockImportHistory({
  plantName,
  onChoosePlant,
}: ClockImportHistoryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useClockImports()}
      header={
        <Section footnote={t('timeClocks.footnote')}>
          <Row
            icon="factory"
            title={t('timeClocks.plant')}
            subtitle={plantName ?? t('timeClocks.noPlant')}
            onPress={onChoosePlant}
          />
          <Row
            icon="fingerprint"
            title={t('timeClocks.brands')}
            subtitle={t('timeClocks.instructions')}
          />
        </Section>
      }
      getGroup={() => ({ key: '', title: t('timeClocks.history.title') })}
      renderRow={(clockImport) => <ClockImportRow clockImport={clockImport} />}
      emptyState={null}
    />
  );
}
