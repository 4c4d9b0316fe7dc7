import type { ReactNode } from 'react';
import { Button } from './Button';
import { useFeedback, type Confirmation } from './feedback/feedbackContext';

interface DestructiveButtonProps extends Pick<Confirmation, 'title' | 'message'> {
  /** Names this button and the dialog's. */
  label: string;
  isDisabled: boolean;
  onConfirm: () => Promise<unknown>;
}

/** A text button whose write needs the user's confirmation. */
export function DestructiveButton(props: DestructiveButtonProps): ReactNode {
  const { label, title, message, isDisabled, onConfirm } = props;
  const { requestConfirmation } = useFeedback();

  async function handlePress(): Promise<void> {
    if (await requestConfirmation({ title, message, confirmLabel: label, isDestructive: true })) {
      await onConfirm();
    }
  }

  return (
    <Button
      variant="text"
      label={label}
      isDestructive
      isDisabled={isDisabled}
      requiresConnection
      onPress={handlePress}
    />
  );
}
