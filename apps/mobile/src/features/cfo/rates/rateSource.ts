import type { RateQuote } from '@workforce/domain/cfo/rates';
import { createContext } from 'react';
import type { ApiClient } from '../../../api/client';

/** Where the dashboard's USD view gets its rate. */
export interface RateSource {
  /** Resolves to null if no rate has been set. */
  getUsdMxn(): Promise<RateQuote | null>;
}

/** What an entry point hands in. A source needs the session's client and the selected company. */
export type CreateRateSource = (options: { api: ApiClient; companyId: string }) => RateSource;

export const RateSourceContext = createContext<CreateRateSource | undefined>(undefined);
