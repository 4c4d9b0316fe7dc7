import { listExportParts, type ExportName } from '@workforce/domain/payroll/exports/parts';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { ExportRow } from './ExportRow';

/** One row, or one for each part of a period that is too large for one file. */
export function ExportRows({
  period,
  name,
}: {
  period: PayrollPeriod;
  name: ExportName;
}): ReactNode {
  return listExportParts(period.lineCount).map((part) => (
    <ExportRow key={part.number} period={period} name={name} part={part} />
  ));
}
