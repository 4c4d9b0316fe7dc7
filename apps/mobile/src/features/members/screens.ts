export const memberScreens = {};
