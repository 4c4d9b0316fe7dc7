import type { RowIssue } from '@workforce/domain/spreadsheets/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import type { Tone } from '../../../ui/theme';
import { ExpandableSection } from './ExpandableSection';

interface IssueSectionProps {
  title: string;
  tone: Tone;
  issues: RowIssue[];
  totalCount: number;
}

function IssueRow({ issue, tone }: { issue: RowIssue; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  const { translateCode } = useErrorTranslator();
  const { code, row, column, value } = issue;

  // The file has no name for a column that it lacks.
  const hasColumn = column !== undefined && code !== 'MISSING_COLUMN';
  return (
    <Row
      title={
        hasColumn ? t('roster.cellLocation', { row, column }) : t('roster.rowLocation', { row })
      }
      subtitle={value && `“${value}”`}
    >
      <AppText variant="secondary" tone={tone}>
        {translateCode(issue)}
      </AppText>
    </Row>
  );
}

/** Errors or warnings, each with its row, column, value and cause. */
export function IssueSection({ title, tone, issues, totalCount }: IssueSectionProps): ReactNode {
  return (
    <ExpandableSection title={title} totalCount={totalCount}>
      {issues.map((issue, index) => (
        <IssueRow key={index} issue={issue} tone={tone} />
      ))}
    </ExpandableSection>
  );
}
