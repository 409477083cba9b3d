import {ROUTES} from './routeNames';

export const linking = {
  prefixes: ['tongban://'],
  config: {
    // A linked screen opens over the tabs, so that Back has a destination.
    initialRouteName: ROUTES.tabs,
    screens: {
      [ROUTES.tabs]: {
        screens: {
          [ROUTES.workbench]: '',
          [ROUTES.approvals]: 'approvals',
          [ROUTES.tasks]: 'tasks',
          [ROUTES.me]: 'me',
        },
      },
      [ROUTES.projects]: 'projects',
      [ROUTES.projectDetail]: 'projects/:projectId',
      [ROUTES.taskDetail]: 'tasks/:taskId',
      [ROUTES.requestDetail]: 'requests/:requestId',
      [ROUTES.attendanceHistory]: 'attendance',
      [ROUTES.notifications]: 'notifications',
      [ROUTES.staff]: 'admin/staff',
      [ROUTES.templates]: 'admin/templates',
      [ROUTES.attendanceRule]: 'admin/attendance-rule',
      [ROUTES.attendanceRecords]: 'admin/attendance-records',
    },
  },
};
