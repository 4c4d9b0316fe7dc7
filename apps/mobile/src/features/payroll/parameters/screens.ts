export const payrollParameterScreens = {};
