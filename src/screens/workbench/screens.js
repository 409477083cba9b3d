export const workbenchScreens = [];
