export const invoiceImportScreens = {};
