import { createContext } from 'react';
import { useRequiredContext } from '../../useRequiredContext';

export interface Confirmation {
  title: string;
  /** For an irreversible action, it names the amount or the record. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface Feedback {
  /** Shows a short message that disappears by itself. */
  showMessage(message: string): void;
  /** Resolves to whether the user confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | undefined>(undefined);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}
