import { useNavigation } from '@react-navigation/native';
import type { Candidate } from '@workforce/domain/recruitment/schemas';
import type { Stage } from '@workforce/domain/recruitment/stages';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useMoveCandidate } from './queries';

export type ChangeStage = (candidate: Candidate, stage: Stage) => Promise<void>;

/** Moves a candidate, or shows the error. A move to `rejected` opens the form for its reason. */
export function useChangeStage(): ChangeStage {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const { translateError } = useErrorTranslator();
  const moveCandidate = useMoveCandidate();

  return async (candidate, stage) => {
    if (stage === candidate.stage) return;
    if (stage === 'rejected') return navigation.navigate('RejectCandidate', { candidate });

    try {
      await moveCandidate.mutateAsync({ candidate, stage, movedAt: new Date() });
      const stageLabel = t(`recruitment.stages.${stage}`);
      // A visible message would cover the sheet of the next action.
      AccessibilityInfo.announceForAccessibility(
        t('recruitment.moves.moved', { name: candidate.name, stage: stageLabel }),
      );
    } catch (error) {
      showMessage(translateError(error));
    }
  };
}
