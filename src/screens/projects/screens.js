export const projectScreens = [];
