import { ListedSuppliersScreen } from './ListedSuppliersScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    ListedSuppliers: undefined;
  }
}

export const listedTaxpayerScreens = { ListedSuppliers: ListedSuppliersScreen };
