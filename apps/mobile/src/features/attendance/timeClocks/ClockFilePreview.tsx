import type { ClockReport } from '@workforce/domain/attendance/timeClocks/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';
import { IssueSection } from '../../employees/roster/IssueSection';
import { ClockOptions, RequiredOption, type ClockOptionProps } from './ClockOptions';
import { ClockSummary } from './ClockSummary';

const WARNING_COUNT_NAMES = ['otherNameCount', 'unscheduledCount', 'missingEntryCount'] as const;

interface ClockFilePreviewProps extends ClockOptionProps {
  report: ClockReport;
  /** Shown under the options of a file that can be imported. */
  children: ReactNode;
}

/** A file's errors, the question that it leaves open, or what importing it would add. */
export function ClockFilePreview({ children, ...props }: ClockFilePreviewProps): ReactNode {
  const { report } = props;
  const { errors, errorCount, requiredOption } = report;
  const { t } = useTranslation();

  if (errorCount > 0) {
    return (
      <>
        <Notice tone="critical" message={t('timeClocks.hasErrors', { count: errorCount })} />
        <IssueSection
          title={t('roster.errorsTitle')}
          tone="critical"
          issues={errors}
          totalCount={errorCount}
        />
        {report.dateOrder && <ClockOptions {...props} />}
      </>
    );
  }
  if (requiredOption) return <RequiredOption name={requiredOption} onChange={props.onChange} />;

  const otherNameCount =
    props.options.otherNames === 'exclude' ? 0 : report.otherNameUsers.totalCount;
  const counts = { ...report, otherNameCount };
  const warnings = WARNING_COUNT_NAMES.filter((name) => counts[name] > 0).map((name) =>
    t(`timeClocks.${name}`, { count: counts[name] }),
  );
  return (
    <>
      <ClockSummary report={report} />
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join('\n\n')} />}
      <ClockOptions {...props} />
      {children}
      <IssueSection
        title={t('roster.warningsTitle')}
        tone="warning"
        issues={report.warnings}
        totalCount={report.warningCount}
      />
    </>
  );
}
