import {addDays, getDateInTimezone} from '@utils/dates';
import {buildProject} from './buildProject';
import {buildPage, startFakeServer} from './fakeServer';

export const TASK_PROJECT = buildProject();

export const getRelativeDate = dayOffset =>
  addDays(getDateInTimezone(Date.now(), 'Asia/Shanghai'), dayOffset);

/** @returns {import('@api/generated/schema').TaskResponse} */
export const buildTask = overrides => ({
  id: 'task-1',
  title: 'Order chairs',
  description: '',
  projectId: TASK_PROJECT.id,
  projectName: TASK_PROJECT.name,
  assigneeId: 'user-1',
  assigneeName: 'Lin Mei',
  assigneeReadAt: '2027-01-04T02:00:00Z',
  creatorId: 'user-1',
  creatorName: 'Lin Mei',
  createdAt: '2027-01-04T01:00:00Z',
  dueDate: null,
  priority: 'normal',
  status: 'todo',
  checklist: [],
  attachments: [],
  allowedActions: ['edit', 'delete', 'comment'],
  ...overrides,
});

/**
 * Serves the mutable array `tasks` and any further `routes`. Returns
 * `getCalls(route)`, which lists the calls of one route.
 */
export const startFakeTaskServer = (tasks, routes) => {
  const filterByStatus = status => tasks.filter(task => task.status === status);

  const listTasks = ({params: {segment, status, offset, limit = 50}}) => {
    // A segment asks for both open statuses, of which `params` keeps the last.
    const statuses =
      segment && status === 'doing' ? ['todo', 'doing'] : [status];
    const matches = statuses.flatMap(filterByStatus);
    const end = Number(offset) + Number(limit);
    return buildPage(
      matches.slice(offset, end),
      end < matches.length ? end : null,
    );
  };
  const taskRoutes = tasks.flatMap(task => [
    [`GET /tasks/${task.id}`, task],
    [
      `PATCH /tasks/${task.id}`,
      ({body: {expectedValues, ...changes}}) => Object.assign(task, changes),
    ],
    [`GET /tasks/${task.id}/comments`, buildPage([])],
  ]);

  const calls = startFakeServer({
    'GET /health': {},
    [`GET /projects/${TASK_PROJECT.id}`]: TASK_PROJECT,
    'GET /tasks': listTasks,
    'GET /tasks/counts': () => ({todo: filterByStatus('todo').length}),
    'POST /tasks': ({body}) => {
      tasks.push(buildTask(body));
      return tasks.at(-1);
    },
    ...Object.fromEntries(taskRoutes),
    ...routes,
  });
  return route => calls.filter(call => call.route === route);
};
