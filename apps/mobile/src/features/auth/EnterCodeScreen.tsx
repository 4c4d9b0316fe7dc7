import { codeInputSchema, formatCode } from '@workforce/domain/auth/schemas';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { Button } from '../../ui/Button';
import { FormContent } from '../../ui/form/FormContent';
import { FormError } from '../../ui/form/FormError';
import { TextField } from '../../ui/form/TextField';
import { useSubmit } from '../../ui/form/useSubmit';
import { useZodForm } from '../../ui/form/useZodForm';
import { Screen } from '../../ui/layout/Screen';
import { Section } from '../../ui/layout/Section';
import { Notice } from '../../ui/Notice';
import { useAuthRequests } from './queries';
import { useIsSignedIn } from './session/sessionContext';

export function EnterCodeScreen({ navigation, route }: ScreenProps<'EnterCode'>): ReactNode {
  const { linkedCode, sentTo } = route.params;
  const { t } = useTranslation();
  const { inspectCode } = useAuthRequests();
  const isSignedIn = useIsSignedIn();
  const form = useZodForm(codeInputSchema, { code: '' });

  const submitForm = useSubmit(form, async ({ code }) => {
    const details = await inspectCode(code);
    if (!navigation.isFocused()) return;

    if (details.purpose === 'activation') {
      navigation.replace(isSignedIn ? 'LinkEmployee' : 'Activation', { code, details });
    } else {
      const isPasswordReset = details.purpose === 'passwordReset';
      navigation.replace(isPasswordReset ? 'ResetPassword' : 'AcceptInvite', { code, details });
    }
  });

  const submitCode = useEffectEvent((code: string) => {
    form.setValue('code', formatCode(code));
    void submitForm();
  });
  useEffect(() => {
    if (linkedCode) submitCode(linkedCode);
  }, [linkedCode]);

  return (
    <Screen
      title={t('auth.code.title')}
      footer={<Button label={t('auth.code.continue')} onPress={submitForm} />}
    >
      <FormContent>
        {sentTo && <Notice tone="info" message={t('auth.code.sentTo', { email: sentTo })} />}
        <Section footnote={t('auth.code.hint')}>
          <TextField
            form={form}
            name="code"
            kind="code"
            label={t('auth.code.label')}
            onSubmitEditing={submitForm}
          />
        </Section>
        <FormError form={form} />
      </FormContent>
    </Screen>
  );
}
