export const approvalScreens = [];
