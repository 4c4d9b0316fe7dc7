import type { ReactNode } from 'react';
import { useIsConnected } from '../device/hooks';
import { useErrorTranslator } from '../i18n/useErrorTranslator';
import { useFeedback, type Confirmation } from './feedback/feedbackContext';
import { IconButton } from './IconButton';

interface DeleteButtonProps extends Pick<Confirmation, 'title' | 'message'> {
  /** Names the icon for screen readers, and the dialog's button. */
  label: string;
  isDisabled: boolean;
  onDelete: () => Promise<unknown>;
}

/** An icon that deletes a record once the user confirms, and shows the error if that fails. */
export function DeleteButton({
  label,
  title,
  message,
  isDisabled,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const { requestConfirmation, showMessage } = useFeedback();
  const { translateError } = useErrorTranslator();
  const isConnected = useIsConnected();

  async function handlePress(): Promise<void> {
    if (await requestConfirmation({ title, message, confirmLabel: label, isDestructive: true })) {
      await onDelete().catch((error: unknown) => showMessage(translateError(error)));
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={label}
      isDisabled={isDisabled || !isConnected}
      onPress={handlePress}
    />
  );
}
