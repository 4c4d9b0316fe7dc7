import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { useFeedback, type Confirmation } from '../feedback/feedbackContext';
import { Screen } from '../layout/Screen';
import { Notice } from '../Notice';
import { FormContent } from './FormContent';
import { FormError } from './FormError';
import { useSubmit } from './useSubmit';

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** "Save" by default. */
  submitLabel?: string;
  /** A consequence of saving, shown above the submit button. */
  summary?: ReactNode;
  /** Disables the submit button, for a user whose level is `read`. */
  isReadOnly?: boolean;
  /** For a write that cannot be undone. It is asked once the values are valid. */
  getConfirmation?: (values: Output) => Confirmation | undefined;
  /** When it resolves, the screen closes, unless `onSubmit` has navigated elsewhere. */
  onSubmit: (values: Output) => Promise<unknown>;
  children: ReactNode;
}

/** A screen with one form. It shows a failed save, and asks before discarding typed values. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  subtitle,
  form,
  submitLabel,
  summary,
  isReadOnly = false,
  getConfirmation,
  onSubmit,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  // `isSubmitSuccessful` is also true after a cancelled confirmation.
  const [isSaved, setIsSaved] = useState(false);

  const submitForm = useSubmit(form, async (values) => {
    const confirmation = getConfirmation?.(values);
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    await onSubmit(values);
    setIsSaved(true);
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
  });

  usePreventRemove(isDirty && !isReadOnly && !isSubmitting && !isSaved, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.form.discard'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          <FormError form={form} />
          {summary}
          <Button
            label={submitLabel ?? t('common.save')}
            isDisabled={isReadOnly}
            requiresConnection
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        {isReadOnly && <Notice tone="neutral" message={t('common.readOnly')} />}
        {children}
      </FormContent>
    </Screen>
  );
}
