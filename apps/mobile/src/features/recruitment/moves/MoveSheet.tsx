import type { Candidate } from '@workforce/domain/recruitment/schemas';
import { canMove, stages, type Stage } from '@workforce/domain/recruitment/stages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../ui/form/OptionSheet';
import { useReorderCandidate } from './queries';
import { useChangeStage } from './useChangeStage';

interface MoveSheetProps {
  candidate: Candidate;
  onClose: () => void;
}

/** The alternative to dragging, for one hand or a screen reader. */
export function MoveSheet({ candidate, onClose }: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const changeStage = useChangeStage();
  const reorderCandidate = useReorderCandidate();
  const stageOptions = stages.map((stage) => ({
    value: stage,
    label: t(`recruitment.stages.${stage}`),
    description: canMove(candidate.stage, stage) ? undefined : t('recruitment.moves.hireFirst'),
  }));

  function moveCandidate(destination: Stage | 'top'): void {
    if (destination === 'top') reorderCandidate.mutate({ id: candidate.id });
    else void changeStage(candidate, destination);
  }

  return (
    <OptionSheet
      title={t('recruitment.moves.moveName', { name: candidate.name })}
      options={[...stageOptions, { value: 'top', label: t('recruitment.moves.moveToTop') }]}
      value={candidate.stage}
      onSelect={moveCandidate}
      onClose={onClose}
    />
  );
}
