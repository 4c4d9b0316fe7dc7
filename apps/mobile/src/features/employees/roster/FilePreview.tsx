import type { UseMutationResult } from '@tanstack/react-query';
import type { RosterImport } from '@workforce/domain/employees/roster/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Notice } from '../../../ui/Notice';
import { IgnoredContentNotice } from './IgnoredContentNotice';
import { ImportPlan } from './ImportPlan';
import { IssueSection } from './IssueSection';
import { PickedFileStatus } from './PickedFileStatus';
import type { RosterUpload } from './queries';
import { WageDateSection } from './WageDateSection';

interface FilePreviewProps {
  upload: RosterUpload;
  preview: UseMutationResult<RosterImport, Error, RosterUpload>;
}

function dependsOnWageDate({ errors, changedFields }: RosterImport): boolean {
  return errors.length > 0
    ? errors.some(({ code }) => code === 'LATER_WAGE_CHANGE')
    : changedFields.some(({ field }) => field === 'dailyWage');
}

/** The picked file, and either its errors or what importing it would do. */
export function FilePreview({ upload, preview }: FilePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { data: result } = preview;

  const wageDateSection = result &&
    (upload.wageValidFrom !== undefined || dependsOnWageDate(result)) && (
      <WageDateSection
        wageValidFrom={result.wageValidFrom}
        onChange={(wageValidFrom) => preview.mutate({ ...upload, wageValidFrom })}
      />
    );

  return (
    <ScrollContent>
      <PickedFileStatus
        fileName={upload.file.name}
        preview={preview}
        onRetry={() => preview.mutate(upload)}
      />
      {result?.errorCount === 0 && <ImportPlan result={result} wageDateSection={wageDateSection} />}
      {result && result.errorCount > 0 && (
        <>
          <Notice tone="critical" message={t('roster.hasErrors', { count: result.errorCount })} />
          {wageDateSection}
          <IssueSection
            title={t('roster.errorsTitle')}
            tone="critical"
            issues={result.errors}
            totalCount={result.errorCount}
          />
          <IgnoredContentNotice report={result} />
        </>
      )}
    </ScrollContent>
  );
}
