export const meScreens = [];
