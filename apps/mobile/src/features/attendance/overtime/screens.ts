export const overtimeScreens = {};
