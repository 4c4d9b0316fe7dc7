import type { ForecastInvoiceFilter } from '@workforce/domain/cfo/forecast/schemas';
import { ForecastInvoicesScreen } from './ForecastInvoicesScreen';
import { ForecastScreen } from './ForecastScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    /** With `usdMxn`, amounts show in USD. */
    Forecast: { companyId?: string; usdMxn?: number };
    ForecastInvoices: { title: string; filter: ForecastInvoiceFilter; usdMxn?: number };
  }
}

export const forecastScreens = { Forecast: ForecastScreen, ForecastInvoices: ForecastInvoicesScreen };
