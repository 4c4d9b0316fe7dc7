import type { ListedSupplier } from '@workforce/domain/compliance/listedTaxpayers/schemas';
import { ListedSuppliersScreen } from './ListedSuppliersScreen';
import { SupplierInvoicesScreen } from './SupplierInvoicesScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    ListedSuppliers: undefined;
    ListedSupplierInvoices: { supplier: ListedSupplier };
  }
}

export const listedTaxpayerScreens = {
  ListedSuppliers: ListedSuppliersScreen,
  ListedSupplierInvoices: SupplierInvoicesScreen,
};
