export const complianceScreens = {};
