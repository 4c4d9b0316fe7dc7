import { InvoiceImportScreen } from './InvoiceImportScreen';
import { PastImportScreen } from './PastImportScreen';

declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    InvoiceImport: undefined;
    PastInvoiceImport: { importId: string };
  }
}

export const invoiceImportScreens = {
  InvoiceImport: InvoiceImportScreen,
  PastInvoiceImport: PastImportScreen,
};
