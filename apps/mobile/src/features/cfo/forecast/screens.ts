import type { ForecastInvoiceFilter } from '@workforce/domain/cfo/forecast/schemas';
import { ForecastInvoicesScreen } from './ForecastInvoicesScreen';
import { ForecastScreen } from './ForecastScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    /** With `usdViewRate`, amounts show in USD. */
    Forecast: { companyId?: string; usdViewRate?: number };
    ForecastInvoices: { title: string; filter: ForecastInvoiceFilter; usdViewRate?: number };
  }
}

export const forecastScreens = {
  Forecast: ForecastScreen,
  ForecastInvoices: ForecastInvoicesScreen,
};
