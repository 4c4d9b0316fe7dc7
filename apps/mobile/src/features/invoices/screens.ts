export const invoiceScreens = {};
