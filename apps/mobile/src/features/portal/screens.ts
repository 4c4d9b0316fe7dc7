export const portalScreens = {};
