import type { ReactNode } from 'react';

interface ForecastCardProps {
  /** Without it, all companies where the user has `cfo`. */
  companyId?: string;
  formatAmount: (mxnAmount: string) => string;
}

/** A `Section` with its own title and query. */
export function ForecastCard(_props: ForecastCardProps): ReactNode {
  return null;
}
