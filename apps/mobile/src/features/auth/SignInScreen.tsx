import { credentialsSchema } from '@workforce/domain/auth/schemas';
import { isEmailLoginName } from '@workforce/domain/auth/usernames';
import { ProblemError } from '@workforce/domain/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { Button } from '../../ui/Button';
import { FormError } from '../../ui/form/FormError';
import { TextField } from '../../ui/form/TextField';
import { useSubmit } from '../../ui/form/useSubmit';
import { useZodForm } from '../../ui/form/useZodForm';
import { Row } from '../../ui/layout/Row';
import { Section } from '../../ui/layout/Section';
import { Notice } from '../../ui/Notice';
import { BrandedPage } from './BrandedPage';
import { useCodeLink } from './CodeLinkProvider';
import { EnterCodeRow } from './EnterCodeRow';
import { useAuthRequests } from './queries';
import { useAuthenticator } from './session/sessionContext';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const pendingCode = route.params?.pendingCode;
  const { t } = useTranslation();
  const { signIn } = useAuthRequests();
  const { isAccountDeleted } = useAuthenticator();
  const { setLinkedCode } = useCodeLink();
  const form = useZodForm(credentialsSchema, { username: '', password: '' });

  const submitForm = useSubmit(form, async (credentials) => {
    try {
      await signIn(credentials);
      if (pendingCode) setLinkedCode(pendingCode);
    } catch (error) {
      if (error instanceof ProblemError && error.problem.status < 500) throw error;
      form.setError('root', { message: t('auth.unreachable') });
    }
  });

  function openCodeRequest(purpose: 'signUp' | 'passwordReset'): void {
    const loginName = form.getValues('username');
    const email = isEmailLoginName(loginName) ? loginName : '';
    navigation.navigate('RequestCode', { purpose, email });
  }

  return (
    <BrandedPage
      title="Workforce"
      subtitle={t(pendingCode ? 'auth.activation.signInFirst' : 'auth.tagline')}
    >
      {isAccountDeleted && <Notice tone="success" message={t('auth.account.deletion.deleted')} />}
      <Section>
        <TextField
          form={form}
          name="username"
          kind="username"
          label={t('auth.loginName')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          form={form}
          name="password"
          kind="password"
          label={t('auth.password')}
          onSubmitEditing={submitForm}
        />
      </Section>
      <FormError form={form} />
      <Button label={t('auth.signIn')} onPress={submitForm} />
      <Button
        variant="text"
        label={t('auth.forgotPassword')}
        onPress={() => openCodeRequest('passwordReset')}
      />
      {pendingCode ? (
        <Button variant="text" label={t('common.back')} onPress={navigation.goBack} />
      ) : (
        <Section>
          <EnterCodeRow />
          <Row
            icon="account-plus-outline"
            title={t('auth.signUp.title')}
            onPress={() => openCodeRequest('signUp')}
          />
        </Section>
      )}
    </BrandedPage>
  );
}
