export const taskScreens = [];
