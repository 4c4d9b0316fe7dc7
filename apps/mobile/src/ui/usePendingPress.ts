import { useRef, useState } from 'react';
import { useErrorTranslator } from '../i18n/useErrorTranslator';
import { useFeedback } from './feedback/feedbackContext';

/** `handlePress` ignores taps while the promise of `onPress` is pending, and shows its error. */
export function usePendingPress(onPress: () => unknown): {
  isPending: boolean;
  handlePress: () => Promise<void>;
} {
  const { showMessage } = useFeedback();
  const { translateError } = useErrorTranslator();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const isPendingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    await result.catch((error: unknown) => showMessage(translateError(error)));
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { isPending, handlePress };
}
