import type { RateSource } from '../src/features/cfo/rates/rateSource';

export function createFakeRateSource(): RateSource {
  return {
    getUsdMxn: async () => ({ source: 'USD', usdMxn: 17.05, asOf: '2025-01-15T12:00:00Z' }),
  };
}
