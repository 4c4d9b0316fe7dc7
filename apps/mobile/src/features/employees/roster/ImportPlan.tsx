import { rosterColumns } from '@workforce/domain/employees/roster/columns';
import type { RosterImport } from '@workforce/domain/employees/roster/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { ExpandableSection } from './ExpandableSection';
import { IgnoredContentNotice } from './IgnoredContentNotice';
import { ImportCounts } from './ImportCounts';
import { IssueSection } from './IssueSection';
import { ChangedEmployeeRow, NewEmployeeRow } from './PreviewRows';

interface ImportPlanProps {
  result: RosterImport;
  wageDateSection: ReactNode;
}

/** The preview of a file without errors. */
export function ImportPlan({ result, wageDateSection }: ImportPlanProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <ImportCounts result={result} />
      {result.newCount + result.changedCount === 0 && (
        <Notice tone="success" message={t('roster.upToDate')} />
      )}
      {wageDateSection}
      <IgnoredContentNotice report={result} />
      <IssueSection
        title={t('roster.warningsTitle')}
        tone="warning"
        issues={result.warnings}
        totalCount={result.warningCount}
      />
      {result.changedCount > 0 && (
        <Section title={t('roster.changedFieldsTitle')}>
          {result.changedFields.map(({ field, employeeCount }) => (
            <Row
              key={field}
              title={rosterColumns[field][language]}
              value={t('roster.employeeCount', { count: employeeCount })}
            />
          ))}
        </Section>
      )}
      <ExpandableSection title={t('roster.changedTitle')} totalCount={result.changedCount}>
        {result.changedRows.map((row) => (
          <ChangedEmployeeRow key={row.row} previewRow={row} />
        ))}
      </ExpandableSection>
      <ExpandableSection title={t('roster.newTitle')} totalCount={result.newCount}>
        {result.newRows.map((row) => (
          <NewEmployeeRow key={row.row} previewRow={row} />
        ))}
      </ExpandableSection>
    </>
  );
}
