import type { PayrollImport } from '@workforce/domain/payroll/imports/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';
import { IgnoredContentNotice } from '../../employees/roster/IgnoredContentNotice';
import { ImportCounts } from '../../employees/roster/ImportCounts';
import { IssueSection } from '../../employees/roster/IssueSection';

/** The errors of a file or, if it has none, its counts, its warnings and `children`. */
export function ImportPreview({
  result,
  children,
}: {
  result: PayrollImport;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { errors, errorCount, warnings, warningCount } = result;
  if (errorCount > 0) {
    return (
      <>
        <Notice tone="critical" message={t('roster.hasErrors', { count: errorCount })} />
        <IssueSection
          title={t('roster.errorsTitle')}
          tone="critical"
          issues={errors}
          totalCount={errorCount}
        />
        <IgnoredContentNotice report={result} />
      </>
    );
  }
  return (
    <>
      <ImportCounts result={result} />
      {result.newCount + result.changedCount === 0 && (
        <Notice tone="success" message={t('payrollImports.upToDate')} />
      )}
      <IgnoredContentNotice report={result} />
      <IssueSection
        title={t('roster.warningsTitle')}
        tone="warning"
        issues={warnings}
        totalCount={warningCount}
      />
      {children}
    </>
  );
}
