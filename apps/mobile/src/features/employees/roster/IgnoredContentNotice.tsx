import type { ImportReport } from '@workforce/domain/spreadsheets/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';

export function IgnoredContentNotice({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const messages = (['ignoredColumns', 'ignoredSheets'] as const)
    .filter((key) => report[key].length > 0)
    .map((key) => t(`roster.${key}`, { names: report[key].join(', ') }));
  return messages.length > 0 && <Notice tone="info" message={messages.join('\n')} />;
}
