declare module '../../../navigation/screenParams' {
  interface ScreenParams {
    InvoiceImport: undefined;
  }
}

export const invoiceImportScreens = {};
