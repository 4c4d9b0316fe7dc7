import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { spacing } from '../theme';

interface FieldMessageProps {
  error?: string;
  warning?: string;
  hint?: string;
}

/** The line under a field. It shows the most severe of the three messages. */
export function FieldMessage({ error, warning, hint }: FieldMessageProps): ReactNode {
  const message = error ?? warning ?? hint;
  if (!message) return null;

  const toneWithoutError = warning ? 'warning' : 'neutral';
  return (
    <AppText
      aria-live="polite"
      variant="caption"
      tone={error ? 'critical' : toneWithoutError}
      style={styles.message}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
