import { usernameChangeSchema, type UsernameChange } from '@workforce/domain/auth/accountSchemas';
import { formatLoginName } from '@workforce/domain/auth/usernames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useSession } from '../session/sessionContext';
import { useChangeUsername } from './queries';

export function ChangeUsernameScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const { showMessage } = useFeedback();
  const changeUsername = useChangeUsername();
  const form = useZodForm(usernameChangeSchema, { username: formatLoginName(user), password: '' });

  async function saveUsername(usernameChange: UsernameChange): Promise<void> {
    const updatedUser = await changeUsername.mutateAsync(usernameChange);
    showMessage(t('auth.account.username.changed', { loginName: formatLoginName(updatedUser) }));
  }

  return (
    <FormScreen title={t('auth.account.username.title')} form={form} onSubmit={saveUsername}>
      <Section>
        <TextField
          form={form}
          name="username"
          kind="username"
          label={t('auth.username')}
          hint={t('auth.usernameHint')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField form={form} name="password" kind="password" label={t('auth.password')} />
      </Section>
    </FormScreen>
  );
}
