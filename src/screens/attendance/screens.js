export const attendanceScreens = [];
