export const taxCalendarScreens = {};
