import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { contentStyles } from '../layout/ScrollContent';

/** Room under the focused field for its error and for the screen's bottom button. */
const KEYBOARD_CLEARANCE = 120;

/** A scrolling column that keeps the focused field above the keyboard. */
export function FormContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.column}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
