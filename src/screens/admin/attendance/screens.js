export const attendanceAdminScreens = [];
