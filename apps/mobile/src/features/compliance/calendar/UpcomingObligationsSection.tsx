import type { ReactNode } from 'react';

export function UpcomingObligationsSection(): ReactNode {
  return null;
}
