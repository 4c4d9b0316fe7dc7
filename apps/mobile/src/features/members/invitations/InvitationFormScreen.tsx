import { emailSchema } from '@workforce/domain/auth/schemas';
import { getPresetGrant, grantSchema } from '@workforce/domain/members/presets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useNewRecordId } from '../../../device/hooks';
import type { ScreenProps } from '../../../navigation/screenParams';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { GrantField } from '../GrantField';
import { useCreateInvitation } from '../queries';

const invitationFormSchema = z.object({ email: emailSchema, grant: grantSchema });

export function InvitationFormScreen({ route }: ScreenProps<'InvitationForm'>): ReactNode {
  const { company } = route.params;
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const newInvitationId = useNewRecordId();
  const createInvitation = useCreateInvitation();
  const form = useZodForm(invitationFormSchema, {
    email: route.params.email ?? '',
    grant: getPresetGrant('supervisor'),
  });

  async function sendInvitation({
    email,
    grant,
  }: z.infer<typeof invitationFormSchema>): Promise<void> {
    await createInvitation.mutateAsync({
      id: newInvitationId,
      companyId: company.id,
      email,
      ...grant,
    });
    showMessage(t('members.invitations.sent', { email }));
  }

  return (
    <FormScreen
      title={t('members.invitations.new')}
      subtitle={company.name}
      form={form}
      submitLabel={t('members.invitations.send')}
      onSubmit={sendInvitation}
    >
      <Section footnote={t('members.invitations.hint')}>
        <TextField form={form} name="email" kind="email" label={t('auth.email')} />
      </Section>
      <GrantField
        form={form}
        name="grant"
        label={t('members.accessTo', { company: company.name })}
      />
    </FormScreen>
  );
}
