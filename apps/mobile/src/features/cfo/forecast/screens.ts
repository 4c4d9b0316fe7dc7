export const forecastScreens = {};
