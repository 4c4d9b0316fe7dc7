export const recruitmentScreens = {};
