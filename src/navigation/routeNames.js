export const ROUTES = {
  signIn: 'SignIn',
  verifyCode: 'VerifyCode',
  forgotPassword: 'ForgotPassword',
  resetPassword: 'ResetPassword',
  completeProfile: 'CompleteProfile',
  awaitInvitation: 'AwaitInvitation',
  createCompany: 'CreateCompany',

  tabs: 'Tabs',
  workbench: 'Workbench',
  approvals: 'Approvals',
  tasks: 'Tasks',
  me: 'Me',

  search: 'Search',
  projects: 'Projects',
  projectDetail: 'ProjectDetail',
  projectEditor: 'ProjectEditor',
  duplicateProject: 'DuplicateProject',

  taskDetail: 'TaskDetail',
  taskEditor: 'TaskEditor',
  taskActivity: 'TaskActivity',

  templatePicker: 'TemplatePicker',
  newRequest: 'NewRequest',
  requestDetail: 'RequestDetail',

  checkIn: 'CheckIn',
  attendanceHistory: 'AttendanceHistory',

  notifications: 'Notifications',
  notificationSettings: 'NotificationSettings',
  profile: 'Profile',
  changePassword: 'ChangePassword',

  staff: 'Staff',
  staffDetail: 'StaffDetail',
  inviteStaff: 'InviteStaff',
  transferWork: 'TransferWork',
  departments: 'Departments',
  templates: 'Templates',
  templateEditor: 'TemplateEditor',
  attendanceRule: 'AttendanceRule',
  workCalendar: 'WorkCalendar',
  attendanceRecords: 'AttendanceRecords',
};
