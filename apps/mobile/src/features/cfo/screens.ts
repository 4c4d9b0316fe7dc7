export const cfoScreens = {};
