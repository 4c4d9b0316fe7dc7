import { rejectionSchema } from '@workforce/domain/recruitment/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useMoveCandidate } from './queries';

const commonReasons = ['noShow', 'unreachable', 'declined', 'profile', 'documents'] as const;

export function RejectCandidateScreen({ route }: ScreenProps<'RejectCandidate'>): ReactNode {
  const { candidate } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ recruit: 'write' });
  const moveCandidate = useMoveCandidate();
  const form = useZodForm(rejectionSchema, { rejectReason: candidate.rejectReason ?? '' });
  const currentReason = useWatch({ control: form.control, name: 'rejectReason' });
  const reasons = commonReasons.map((key) => t(`recruitment.rejection.reasons.${key}`));

  return (
    <FormScreen
      title={t('recruitment.rejection.title')}
      subtitle={candidate.name}
      form={form}
      submitLabel={candidate.stage === 'rejected' ? undefined : t('recruitment.rejection.reject')}
      isReadOnly={!canWrite}
      onSubmit={({ rejectReason }) =>
        moveCandidate.mutateAsync({
          candidate,
          stage: 'rejected',
          rejectReason,
          movedAt: new Date(),
        })
      }
    >
      <Section>
        <TextField
          form={form}
          name="rejectReason"
          kind="note"
          label={t('recruitment.rejection.reason')}
        />
      </Section>
      <Section title={t('recruitment.rejection.commonReasons')}>
        {reasons.map((reason) => (
          <Row
            key={reason}
            title={reason}
            selection={{ role: 'radio', isSelected: reason === currentReason }}
            onPress={() => form.setValue('rejectReason', reason, { shouldValidate: true })}
          />
        ))}
      </Section>
    </FormScreen>
  );
}
