import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { CORNER_RADIUS, spacing } from '../theme';
import { ConfirmationDialog, type ConfirmationRequest } from './ConfirmationDialog';
import { FeedbackContext, type Feedback } from './feedbackContext';

const MESSAGE_DURATION_MS = 5000;

/** Hosts the dialogs, sheets and messages of `children`, which can read the contexts above it. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<string>();
  const [confirmation, setConfirmation] = useState<ConfirmationRequest>();

  const [feedback] = useState<Feedback>({
    showMessage: setMessage,
    async requestConfirmation(options) {
      Keyboard.dismiss();
      const isConfirmed = await new Promise<boolean>((resolve) =>
        setConfirmation({ ...options, resolve }),
      );
      setConfirmation(undefined);
      return isConfirmed;
    },
  });

  return (
    <FeedbackContext value={feedback}>
      <Portal.Host>{children}</Portal.Host>
      {confirmation && <ConfirmationDialog {...confirmation} />}
      {message && (
        <Snackbar
          key={message}
          visible
          duration={MESSAGE_DURATION_MS}
          onDismiss={() => setMessage(undefined)}
          wrapperStyle={styles.snackbarWrapper}
          style={styles.snackbar}
        >
          {message}
        </Snackbar>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and of a screen's bottom button.
  snackbarWrapper: { bottom: 72 },
  snackbar: { borderRadius: CORNER_RADIUS, marginHorizontal: spacing.lg },
});
