import type { Candidate } from '@workforce/domain/recruitment/schemas';
import { getNextStage } from '@workforce/domain/recruitment/stages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../ui/Button';
import { useHasAccess } from '../../companies/companyContext';
import { useChangeStage } from './useChangeStage';

interface NextStepButtonProps extends Pick<ButtonProps, 'variant'> {
  candidate: Candidate;
  onConvert: () => void;
}

/** Moves the candidate to the next stage or, after the last one, converts them. */
export function NextStepButton({ candidate, variant, onConvert }: NextStepButtonProps): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ recruit: 'write' });
  const changeStage = useChangeStage();
  const nextStage = getNextStage(candidate.stage);
  return (
    <Button
      label={t(`recruitment.moves.nextSteps.${candidate.stage}`)}
      variant={variant}
      isDisabled={!canWrite}
      requiresConnection
      onPress={nextStage ? () => changeStage(candidate, nextStage) : onConvert}
    />
  );
}
