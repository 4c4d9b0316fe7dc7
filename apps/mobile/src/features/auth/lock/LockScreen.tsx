import { passwordInputSchema } from '@workforce/domain/auth/accountSchemas';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { FeedbackProvider } from '../../../ui/feedback/FeedbackProvider';
import { TextField } from '../../../ui/form/TextField';
import { useSubmit } from '../../../ui/form/useSubmit';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { BrandedPage } from '../BrandedPage';
import { useSession } from '../session/sessionContext';
import { MAX_FAILURE_COUNT, type Lock, type LockState } from './lock';

function PasswordForm({ lock }: { lock: Lock }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(passwordInputSchema, { password: '' });
  const submitForm = useSubmit(form, ({ password }) => lock.unlockWithPassword(password));
  return (
    <>
      <Section footnote={t('auth.lock.passwordHint')}>
        <TextField
          form={form}
          name="password"
          kind="password"
          label={t('auth.password')}
          onSubmitEditing={submitForm}
        />
      </Section>
      <Button label={t('auth.lock.unlock')} onPress={submitForm} />
    </>
  );
}

export function LockScreen({ lock, state }: { lock: Lock; state: LockState }): ReactNode {
  const { t } = useTranslation();
  const { user, signOut } = useSession();

  // Neither the keyboard nor Android's back button may reach the covered screen.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <FeedbackProvider>
        <BrandedPage title={t('auth.lock.title')} subtitle={user.displayName}>
          {state.failureCount > 0 && (
            <Notice
              tone="critical"
              message={t('auth.lock.attemptsLeft', {
                count: MAX_FAILURE_COUNT - state.failureCount,
              })}
            />
          )}
          {state.needsPassword ? (
            <PasswordForm lock={lock} />
          ) : (
            <Button
              icon="fingerprint"
              label={t('auth.lock.unlock')}
              onPress={lock.unlockWithDevice}
            />
          )}
          <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
        </BrandedPage>
      </FeedbackProvider>
    </View>
  );
}
