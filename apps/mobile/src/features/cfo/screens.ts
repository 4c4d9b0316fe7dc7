import type { LocalDate } from '@workforce/domain/calendar';
import type { FigureFilter, Flow } from '@workforce/domain/cfo/listSchemas';
import type { DatedRate } from '@workforce/domain/cfo/rates';
import type { DashboardScope } from '@workforce/domain/cfo/schemas';
import { AllCompaniesCfoScreen } from './CfoScreen';
import { FigureAccountsScreen } from './lists/FigureAccountsScreen';
import { FigureInvoicesScreen } from './lists/FigureInvoicesScreen';
import { FigureTransactionsScreen } from './lists/FigureTransactionsScreen';
import { RateFormScreen } from './rates/RateFormScreen';
import { RatesScreen } from './rates/RatesScreen';

// `usdViewRate` is set when the dashboard showed the figure in USD.
declare module '../../navigation/screenParams' {
  interface ScreenParams {
    AllCompaniesCfo: undefined;
    FigureAccounts: { scope: DashboardScope; usdViewRate?: number };
    FigureInvoices: { title: string; filter: FigureFilter; usdViewRate?: number };
    FigureTransactions: {
      scope: DashboardScope;
      date?: LocalDate;
      flow?: Flow;
      usdViewRate?: number;
    };
    RateForm: { rate?: DatedRate };
    Rates: undefined;
  }
}

export const cfoScreens = {
  AllCompaniesCfo: AllCompaniesCfoScreen,
  FigureAccounts: FigureAccountsScreen,
  FigureInvoices: FigureInvoicesScreen,
  FigureTransactions: FigureTransactionsScreen,
  RateForm: RateFormScreen,
  Rates: RatesScreen,
};
