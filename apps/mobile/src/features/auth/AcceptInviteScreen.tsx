import { acceptInviteSchema, MIN_PASSWORD_LENGTH } from '@workforce/domain/auth/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/useZodForm';
import { Row } from '../../ui/layout/Row';
import { Section } from '../../ui/layout/Section';
import { useAuthRequests } from './queries';

/** Completes a sign-up or an invitation. */
export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>): ReactNode {
  const { code, details } = route.params;
  const { companyName, displayName, email, hasAccount } = details;
  const { t } = useTranslation();
  const { acceptInvite } = useAuthRequests();
  const form = useZodForm(acceptInviteSchema, {
    code,
    displayName: displayName ?? '',
    password: '',
  });
  const title = t(companyName ? 'auth.invitation.accept' : 'auth.signUp.title');

  return (
    <FormScreen title={title} form={form} submitLabel={title} onSubmit={acceptInvite}>
      <Section>
        {companyName && <Row icon="domain" title={companyName} />}
        <Row icon="email-outline" title={email} />
      </Section>
      <Section
        footnote={
          hasAccount
            ? t('auth.invitation.hasAccount')
            : t('auth.passwordHint', { minimum: MIN_PASSWORD_LENGTH })
        }
      >
        {!hasAccount && (
          <TextField form={form} name="displayName" kind="name" label={t('auth.displayName')} />
        )}
        <TextField
          form={form}
          name="password"
          kind={hasAccount ? 'password' : 'newPassword'}
          label={t('auth.password')}
        />
      </Section>
    </FormScreen>
  );
}
