import {
  reviewDecisionSchema,
  type ReviewDecision,
} from '@workforce/domain/attendance/reviewSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { BatchSummaryRow } from '../approvals/BatchSummaryRow';
import { useDecisionAccess } from '../approvals/useDecisionAccess';
import { FlaggedCheckInRow } from './FlaggedCheckInRow';
import { useReviewCheckIns } from './queries';

export function CheckInReviewFormScreen({ route }: ScreenProps<'CheckInReviewForm'>): ReactNode {
  const { checkIns } = route.params;
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const { hasLevel, canDecide } = useDecisionAccess('write');
  const reviewCheckIns = useReviewCheckIns();
  // The choice decides the pay, so it has no default.
  const form = useZodForm(reviewDecisionSchema, { reason: '' });
  const onlyCheckIn = checkIns.length === 1 ? checkIns[0] : undefined;
  const mockCount = checkIns.filter(({ isMocked }) => isMocked).length;

  async function saveReviews(decision: ReviewDecision): Promise<void> {
    const checkInIds = checkIns.map(({ id }) => id);
    const { createdCount } = await reviewCheckIns.mutateAsync({ ...decision, checkInIds });
    showMessage(t('approvals.saved', { count: createdCount }));
  }

  return (
    <FormScreen
      title={t('checkInReviews.formTitle', { count: checkIns.length })}
      form={form}
      isReadOnly={!hasLevel}
      onSubmit={saveReviews}
    >
      {hasLevel && !checkIns.every(canDecide) && (
        <Notice tone="warning" message={t('attendance.errors.OWN_RECORD')} />
      )}
      <Section
        footnote={mockCount > 0 ? t('checkInReviews.mockHint', { count: mockCount }) : undefined}
      >
        {onlyCheckIn ? (
          <FlaggedCheckInRow checkIn={onlyCheckIn} />
        ) : (
          <BatchSummaryRow
            title={t('checkInReviews.summary', { count: checkIns.length })}
            records={checkIns}
          />
        )}
      </Section>
      <ChoiceField
        form={form}
        name="isAccepted"
        label={t('approvals.decision')}
        options={(['accept', 'reject'] as const).map((choice) => ({
          value: choice === 'accept',
          label: t(`checkInReviews.choices.${choice}.label`),
          description: t(`checkInReviews.choices.${choice}.description`),
        }))}
      />
      <Section footnote={t('attendance.adjustments.reasonHint')}>
        <TextField form={form} name="reason" kind="note" label={t('approvals.reason')} />
      </Section>
    </FormScreen>
  );
}
