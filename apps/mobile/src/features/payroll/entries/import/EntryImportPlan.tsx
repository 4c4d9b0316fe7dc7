import type {
  EntryImport,
  EntryPreviewRow,
} from '@workforce/domain/payroll/entries/import/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../ui/AppText';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { MoneyText } from '../../../../ui/MoneyText';
import { ExpandableSection } from '../../../employees/roster/ExpandableSection';
import { useEntryFormatter } from '../useEntryFormatter';

function PreviewRow({ row }: { row: EntryPreviewRow }): ReactNode {
  const { t } = useTranslation();
  const { formatRate, formatSchedule } = useEntryFormatter();
  return (
    <Row
      title={row.employeeName}
      subtitle={`${t(`payroll.concepts.${row.concept}`)}\n${formatSchedule(row)}`}
      trailing={<AppText variant="strong">{formatRate(row)}</AppText>}
    >
      {row.previous && (
        <AppText variant="secondary" tone="warning">
          {t('payrollEntries.import.replaces', { amount: formatRate(row.previous) })}
        </AppText>
      )}
    </Row>
  );
}

export function EntryImportPlan({ result }: { result: EntryImport }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {result.totals.length > 0 && (
        <Section title={t('payrollImports.totals')}>
          {result.totals.map(({ concept, rowCount, amount }) => (
            <Row
              key={concept}
              title={t(`payroll.concepts.${concept}`)}
              subtitle={t('payrollImports.rowCount', { count: rowCount })}
              trailing={Number(amount) > 0 && <MoneyText variant="strong" amount={amount} />}
            />
          ))}
        </Section>
      )}
      <ExpandableSection
        title={t('payrollEntries.import.changed')}
        totalCount={result.changedCount}
      >
        {result.changedRows.map((row) => (
          <PreviewRow key={row.row} row={row} />
        ))}
      </ExpandableSection>
      <ExpandableSection title={t('payrollEntries.import.new')} totalCount={result.newCount}>
        {result.newRows.map((row) => (
          <PreviewRow key={row.row} row={row} />
        ))}
      </ExpandableSection>
    </>
  );
}
