import { reviewReasonSchema } from '@workforce/domain/attendance/reviewSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { CheckInRow } from '../CheckInRow';
import { ShiftHeaderRow } from '../shifts/ShiftHeaderRow';
import { useAcceptCheckIn } from './queries';

export function AcceptCheckInScreen({ route }: ScreenProps<'AcceptCheckIn'>): ReactNode {
  const { shift, checkIn } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const acceptCheckIn = useAcceptCheckIn(checkIn.id);
  const form = useZodForm(reviewReasonSchema, { reason: '' });

  return (
    <FormScreen
      title={t('attendance.checkIns.reviewTitle')}
      form={form}
      submitLabel={t('attendance.checkIns.accept')}
      isReadOnly={!canWrite}
      onSubmit={acceptCheckIn.mutateAsync}
    >
      <Section footnote={t('attendance.checkIns.reviewHint')}>
        <ShiftHeaderRow shift={shift} />
        <CheckInRow checkIn={checkIn} />
      </Section>
      <Section>
        <TextField
          form={form}
          name="reason"
          kind="note"
          label={t('attendance.adjustments.reason')}
        />
      </Section>
    </FormScreen>
  );
}
