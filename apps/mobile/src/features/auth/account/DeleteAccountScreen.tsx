import { passwordInputSchema } from '@workforce/domain/auth/accountSchemas';
import { formatLoginName } from '@workforce/domain/auth/usernames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { FormContent } from '../../../ui/form/FormContent';
import { FormError } from '../../../ui/form/FormError';
import { TextField } from '../../../ui/form/TextField';
import { useSubmit } from '../../../ui/form/useSubmit';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/query/QueryView';
import { useQueuedCheckIns } from '../../attendance/checkIn/queue/queueContext';
import { useSession } from '../session/sessionContext';
import { DeletionEffects } from './DeletionEffects';
import { useDeleteAccount, useDeletionPreview } from './queries';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const { requestConfirmation } = useFeedback();
  const previewQuery = useDeletionPreview();
  const deleteAccount = useDeleteAccount();
  const form = useZodForm(passwordInputSchema, { password: '' });
  const canDelete = previewQuery.data?.soleOwnerships.every((item) => !item.hasOtherMembers);
  const unsentCount = useQueuedCheckIns().filter(({ rejection }) => !rejection).length;
  const unsentWarning = t('auth.account.deletion.unsentCheckIns', { count: unsentCount });

  const submitForm = useSubmit(form, async (passwordInput) => {
    const message = t('auth.account.deletion.confirmMessage', { loginName: formatLoginName(user) });
    const isConfirmed = await requestConfirmation({
      title: t('auth.account.deletion.confirmTitle'),
      message: unsentCount > 0 ? `${message}\n\n${unsentWarning}` : message,
      confirmLabel: t('auth.account.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount(passwordInput);
  });

  return (
    <Screen
      title={t('auth.account.deletion.title')}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t('auth.account.deletion.submit')}
            isDestructive
            isDisabled={!canDelete}
            requiresConnection
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        {unsentCount > 0 && <Notice tone="warning" message={unsentWarning} />}
        <QueryView query={previewQuery}>{(preview) => <DeletionEffects {...preview} />}</QueryView>
        {canDelete && (
          <Section footnote={t('auth.account.deletion.passwordHint')}>
            <TextField form={form} name="password" kind="password" label={t('auth.password')} />
          </Section>
        )}
      </FormContent>
    </Screen>
  );
}
