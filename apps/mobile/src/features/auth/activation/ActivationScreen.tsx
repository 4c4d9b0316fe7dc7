import { activationInputSchema } from '@workforce/domain/auth/activationSchemas';
import { MIN_PASSWORD_LENGTH } from '@workforce/domain/auth/schemas';
import { formatUsername } from '@workforce/domain/auth/usernames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { useIsSignedIn } from '../session/sessionContext';
import { CodeOwnerSection } from './CodeOwnerSection';
import { useActivateAccount } from './queries';

const activationFormSchema = activationInputSchema.omit({ code: true });

/** Redeems an activation code with a new account. */
export function ActivationScreen({ navigation, route }: ScreenProps<'Activation'>): ReactNode {
  const { code, details } = route.params;
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const activateAccount = useActivateAccount();
  const form = useZodForm(activationFormSchema, {
    username: formatUsername(details.phone ?? ''),
    password: '',
  });

  return (
    <FormScreen
      title={t('auth.activation.title')}
      form={form}
      submitLabel={t('auth.activation.activate')}
      onSubmit={(fields) => activateAccount({ code, ...fields })}
    >
      <CodeOwnerSection details={details} />
      <Section>
        <TextField
          form={form}
          name="username"
          kind="username"
          label={t('auth.username')}
          hint={t('auth.usernameHint')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          form={form}
          name="password"
          kind="newPassword"
          label={t('auth.activation.password')}
          hint={t('auth.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
        />
      </Section>
      {details.isLinked && <Notice tone="info" message={t('auth.activation.replacesAccount')} />}
      {!isSignedIn && (
        <Button
          variant="text"
          label={t('auth.activation.haveAccount')}
          onPress={() => navigation.push('SignIn', { pendingCode: code })}
        />
      )}
    </FormScreen>
  );
}
