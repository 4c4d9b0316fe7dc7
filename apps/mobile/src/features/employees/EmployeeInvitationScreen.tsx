import { newInvitationSchema } from '@workforce/domain/members/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../device/hooks';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFeedback } from '../../ui/feedback/feedbackContext';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/useZodForm';
import { Section } from '../../ui/layout/Section';
import { Notice } from '../../ui/Notice';
import { useCreateInvitation } from '../members/queries';
import { EmployeeRow } from './EmployeeRow';

const recipientSchema = newInvitationSchema.pick({ email: true });

export function EmployeeInvitationScreen({ route }: ScreenProps<'EmployeeInvitation'>): ReactNode {
  const { employee } = route.params;
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const form = useZodForm(recipientSchema, { email: '' });
  const newInvitationId = useNewRecordId();
  const createInvitation = useCreateInvitation();

  async function sendInvitation({ email }: { email: string }): Promise<void> {
    await createInvitation.mutateAsync({ id: newInvitationId, employeeId: employee.id, email });
    showMessage(t('members.invitations.sent', { email }));
  }

  return (
    <FormScreen
      title={t('members.invitations.inviteByEmail')}
      form={form}
      submitLabel={t('members.invitations.send')}
      onSubmit={sendInvitation}
    >
      <Section footnote={t('employees.access.scope')}>
        <EmployeeRow employee={employee} />
      </Section>
      <Section footnote={t('members.invitations.hint')}>
        <TextField form={form} name="email" kind="email" label={t('auth.email')} />
      </Section>
      {employee.isLinked && (
        <Notice tone="warning" message={t('employees.access.replacesAccount')} />
      )}
    </FormScreen>
  );
}
