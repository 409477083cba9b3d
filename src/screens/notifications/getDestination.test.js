import {ROUTES} from '@navigation/routeNames';
import {buildNotification} from '@testing/builders/notifications';
import {getDestination} from './getDestination';

test.each([
  ['task', {name: ROUTES.taskDetail, params: {taskId: 'id-1'}}],
  ['project', {name: ROUTES.projectDetail, params: {projectId: 'id-1'}}],
  ['request', {name: ROUTES.requestDetail, params: {requestId: 'id-1'}}],
])('one %s opens its detail screen', (targetType, expected) => {
  expect(
    getDestination(buildNotification({targetType, targetId: 'id-1'})),
  ).toEqual(expected);
});

test.each([
  [{recordCount: 3}, ROUTES.tasks, 'mine'],
  [{recordCount: 3, kind: 'taskCompleted'}, ROUTES.tasks, 'assignedByMe'],
  [{recordCount: 3, targetType: 'request'}, ROUTES.approvals, 'toMe'],
  [
    {kind: 'dailyReminder', targetType: null, targetId: null},
    ROUTES.tasks,
    'mine',
  ],
])('%j opens the %s tab at %s', (overrides, screen, segment) => {
  expect(getDestination(buildNotification(overrides)).params).toEqual({
    screen,
    params: {segment},
  });
});
