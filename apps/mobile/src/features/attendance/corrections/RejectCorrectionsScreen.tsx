import { correctionRejectionSchema } from '@workforce/domain/attendance/corrections/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useRejectCorrections } from './queries';

export function RejectCorrectionsScreen({ route }: ScreenProps<'RejectCorrections'>): ReactNode {
  const { ids, employeeName } = route.params;
  const { t } = useTranslation();
  const rejectCorrections = useRejectCorrections();
  const form = useZodForm(correctionRejectionSchema, { ids, reason: '' });
  const count = ids.length;

  return (
    <FormScreen
      title={t('corrections.rejectTitle', { count })}
      subtitle={count === 1 ? employeeName : undefined}
      form={form}
      submitLabel={t('corrections.rejectTitle', { count })}
      onSubmit={rejectCorrections.mutateAsync}
    >
      <Section footnote={t('corrections.rejectHint', { count })}>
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
