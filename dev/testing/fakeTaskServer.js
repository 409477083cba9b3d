import {buildProject} from './builders/projects';
import {buildTask} from './builders/tasks';
import {buildPage, startFakeServer} from './fakeServer';

/**
 * Serves the mutable array `tasks` and any further `routes`. Returns
 * `getCalls(route)`, which lists the calls of one route.
 */
export const startFakeTaskServer = (tasks, routes) => {
  const project = buildProject();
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
    [`GET /projects/${project.id}`]: project,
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
