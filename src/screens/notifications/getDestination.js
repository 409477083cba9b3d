import {ROUTES} from '@navigation/routeNames';

const RECORD_ROUTES = {
  task: {name: ROUTES.taskDetail, idParam: 'taskId'},
  project: {name: ROUTES.projectDetail, idParam: 'projectId'},
  request: {name: ROUTES.requestDetail, idParam: 'requestId'},
};

const getTabDestination = (screen, segment) => ({
  name: ROUTES.tabs,
  params: {screen, params: {segment}},
});

const getRecordDestination = ({targetType, targetId}) => {
  const {name, idParam} = RECORD_ROUTES[targetType];
  return {name, params: {[idParam]: targetId}};
};

const getListDestination = ({kind, targetType}) => {
  if (targetType === 'project') {
    return {name: ROUTES.projects};
  }
  if (targetType === 'request') {
    return getTabDestination(ROUTES.approvals, 'toMe');
  }
  return getTabDestination(
    ROUTES.tasks,
    kind === 'taskCompleted' ? 'assignedByMe' : 'mine',
  );
};

/**
 * Returns the route of a notification's record, or of a list if it has several.
 * @param {import('@api/generated/schema').NotificationResponse} notification
 * @returns {{name: string, params?: object}}
 */
export const getDestination = notification =>
  notification.targetId && notification.recordCount === 1
    ? getRecordDestination(notification)
    : getListDestination(notification);

/** Returns the id of the record that `route` shows, if it is a detail screen. */
export const getRecordId = route => {
  const recordRoute = Object.values(RECORD_ROUTES).find(
    ({name}) => name === route.name,
  );
  return recordRoute && route.params[recordRoute.idParam];
};
