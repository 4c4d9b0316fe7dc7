import type { ReactNode } from 'react';
import { LineProgressBar } from '../progress/CalculationProgress';
import { useCreationProgress } from './queries';

/** Polls for as long as it is mounted. */
export function CreationProgress({ periodId }: { periodId: string }): ReactNode {
  const progress = useCreationProgress(periodId).data?.progress;
  return progress && <LineProgressBar {...progress} />;
}
