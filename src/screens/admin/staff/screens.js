export const staffScreens = [];
