import { ReconciliationScreen } from './ReconciliationScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    Reconciliation: { bankAccountId: string };
  }
}

export const statementScreens = { Reconciliation: ReconciliationScreen };
