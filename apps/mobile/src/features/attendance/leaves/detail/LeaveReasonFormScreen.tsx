import { leaveReasonSchema } from '@workforce/domain/attendance/leaves/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { TextField } from '../../../../ui/form/TextField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { LeaveRow } from '../LeaveRow';
import { useCancelLeave, useRejectLeave } from '../queries';

export function LeaveReasonFormScreen({ route }: ScreenProps<'LeaveReasonForm'>): ReactNode {
  const { leave, action } = route.params;
  const { t } = useTranslation();
  const mutations = { reject: useRejectLeave(leave.id), cancel: useCancelLeave(leave.id) };
  const form = useZodForm(leaveReasonSchema, { reason: '' });
  const title = t(`leaves.reasonForm.${action}.title`);

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={title}
      onSubmit={(values) => mutations[action].mutateAsync(values)}
    >
      <Section>
        <LeaveRow leave={leave} />
      </Section>
      <Section footnote={t(`leaves.reasonForm.${action}.hint`)}>
        <TextField form={form} name="reason" kind="note" label={t('leaves.reason')} />
      </Section>
    </FormScreen>
  );
}
