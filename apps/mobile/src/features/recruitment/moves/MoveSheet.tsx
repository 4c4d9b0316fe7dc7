import type { Candidate } from '@workforce/domain/recruitment/schemas';
import { canMove, stages } from '@workforce/domain/recruitment/stages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../ui/form/OptionSheet';
import { useChangeStage } from './useChangeStage';

interface MoveSheetProps {
  candidate: Candidate;
  onClose: () => void;
}

/** The alternative to dragging, for one hand or a screen reader. */
export function MoveSheet({ candidate, onClose }: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const changeStage = useChangeStage();
  return (
    <OptionSheet
      title={t('recruitment.moves.moveName', { name: candidate.name })}
      options={stages.map((stage) => ({
        value: stage,
        label: t(`recruitment.stages.${stage}`),
        description: canMove(candidate.stage, stage) ? undefined : t('recruitment.moves.hireFirst'),
      }))}
      value={candidate.stage}
      onSelect={(stage) => changeStage(candidate, stage)}
      onClose={onClose}
    />
  );
}
