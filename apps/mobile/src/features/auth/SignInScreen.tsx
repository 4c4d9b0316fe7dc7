import { credentialsSchema } from '@workforce/domain/auth/schemas';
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
import { BrandedPage } from './BrandedPage';
import { useAuthRequests } from './queries';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useAuthRequests();
  const form = useZodForm(credentialsSchema, { email: '', password: '' });

  const submitForm = useSubmit(form, async (credentials) => {
    try {
      await signIn(credentials);
    } catch (error) {
      if (error instanceof ProblemError && error.problem.status < 500) throw error;
      form.setError('root', { message: t('auth.unreachable') });
    }
  });

  function openCodeRequest(purpose: 'signUp' | 'passwordReset'): void {
    navigation.navigate('RequestCode', { purpose, email: form.getValues('email') });
  }

  return (
    <BrandedPage title="Workforce" subtitle={t('auth.tagline')}>
      <Section>
        <TextField
          form={form}
          name="email"
          kind="email"
          label={t('auth.email')}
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
      <Section>
        <Row
          icon="email-open-outline"
          title={t('auth.haveCode')}
          onPress={() => navigation.navigate('EnterCode', {})}
        />
        <Row
          icon="account-plus-outline"
          title={t('auth.signUp.title')}
          onPress={() => openCodeRequest('signUp')}
        />
      </Section>
    </BrandedPage>
  );
}
