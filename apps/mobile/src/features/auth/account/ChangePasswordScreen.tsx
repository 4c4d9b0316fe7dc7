import { passwordChangeSchema, type PasswordChange } from '@workforce/domain/auth/accountSchemas';
import { MIN_PASSWORD_LENGTH } from '@workforce/domain/auth/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useChangePassword } from './queries';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const changePassword = useChangePassword();
  const form = useZodForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });

  async function savePassword(passwordChange: PasswordChange): Promise<void> {
    await changePassword.mutateAsync(passwordChange);
    showMessage(t('auth.account.password.changed'));
  }

  return (
    <FormScreen title={t('auth.account.password.title')} form={form} onSubmit={savePassword}>
      <Section footnote={t('auth.passwordReset.signsOutOthers')}>
        <TextField
          form={form}
          name="currentPassword"
          kind="password"
          label={t('auth.account.password.current')}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <TextField
          form={form}
          name="newPassword"
          kind="newPassword"
          label={t('auth.passwordReset.newPassword')}
          hint={t('auth.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
        />
      </Section>
    </FormScreen>
  );
}
