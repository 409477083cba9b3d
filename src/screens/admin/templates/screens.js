export const templateScreens = [];
