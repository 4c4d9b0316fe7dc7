export const listedTaxpayerScreens = {};
