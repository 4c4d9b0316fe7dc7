export const employeeScreens = {};
