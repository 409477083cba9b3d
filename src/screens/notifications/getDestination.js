import {ROUTES} from '@navigation/routeNames';

const getTabDestination = (screen, segment) => ({
  name: ROUTES.tabs,
  params: {screen, params: {segment}},
});

const getRecordDestination = ({targetType, targetId}) =>
  ({
    task: {name: ROUTES.taskDetail, params: {taskId: targetId}},
    project: {name: ROUTES.projectDetail, params: {projectId: targetId}},
    request: {name: ROUTES.requestDetail, params: {requestId: targetId}},
  })[targetType];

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
