import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/** True while the lock screen covers the app. A native modal draws above it, and so must hide. */
export function useIsCovered(): boolean {
  return use(CoveredContext);
}
