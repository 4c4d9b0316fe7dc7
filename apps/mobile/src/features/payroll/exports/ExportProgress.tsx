import type { ExportName, ExportPart } from '@workforce/domain/payroll/exports/parts';
import type { ReactNode } from 'react';
import { FileProgressBar } from '../progress/FileProgressBar';
import { useExportProgress } from './queries';

interface ExportProgressProps {
  periodId: string;
  name: ExportName;
  part: ExportPart;
}

/** Polls while it is mounted. */
export function ExportProgress({ periodId, name, part }: ExportProgressProps): ReactNode {
  return <FileProgressBar progress={useExportProgress(periodId, name, part).data?.progress} />;
}
