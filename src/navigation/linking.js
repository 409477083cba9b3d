import {useMemo, useRef} from 'react';
import {Linking} from 'react-native';
import {ROUTES} from './routeNames';

const LINKING_OPTIONS = {
  prefixes: ['tongban://'],
  // The default ignores the URL when a cold start delays it by over 150 ms.
  getInitialURL: () => Linking.getInitialURL(),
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

/**
 * Returns the `linking` prop of the navigation container. A link that arrives
 * while `canOpenLinks` is false is opened when it becomes true.
 */
export const useLinkingOptions = canOpenLinks => {
  const pendingUrl = useRef(null);
  return useMemo(
    () => ({
      ...LINKING_OPTIONS,
      filter: url => {
        pendingUrl.current = canOpenLinks ? null : url;
        return canOpenLinks;
      },
      subscribe: openUrl => {
        if (pendingUrl.current) {
          openUrl(pendingUrl.current);
        }
        const subscription = Linking.addEventListener('url', ({url}) =>
          openUrl(url),
        );
        return () => subscription.remove();
      },
    }),
    [canOpenLinks],
  );
};
