import { MIN_PASSWORD_LENGTH, resetPasswordSchema } from '@workforce/domain/auth/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/useZodForm';
import { Row } from '../../ui/layout/Row';
import { Section } from '../../ui/layout/Section';
import { useAuthRequests } from './queries';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { code, details } = route.params;
  const { t } = useTranslation();
  const { resetPassword } = useAuthRequests();
  const form = useZodForm(resetPasswordSchema, { code, password: '' });

  return (
    <FormScreen title={t('auth.passwordReset.title')} form={form} onSubmit={resetPassword}>
      <Section footnote={t('auth.passwordReset.signsOutOthers')}>
        <Row icon="email-outline" title={details.email} />
      </Section>
      <Section footnote={t('auth.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}>
        <TextField
          form={form}
          name="password"
          kind="newPassword"
          label={t('auth.passwordReset.newPassword')}
        />
      </Section>
    </FormScreen>
  );
}
