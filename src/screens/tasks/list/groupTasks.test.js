import {buildTask} from '@testing/builders/tasks';
import {groupTasks, matchesParams} from './groupTasks';

const buildQuery = (items, nextOffset) => ({
  items,
  data: {pages: [{items, nextOffset}]},
});

test('a queued change adjusts the count of a partly loaded group', () => {
  const groups = groupTasks({
    definitions: [
      {key: 'todo', query: buildQuery([buildTask()], 1)},
      {key: 'doing', query: buildQuery([], null)},
    ],
    queuedTasks: [buildTask()],
    counts: {todo: 300, doing: 0},
    getGroupKey: task => task.status,
    applyOverlay: task => ({...task, status: 'doing'}),
  });

  expect(groups.map(({count}) => count)).toEqual([299, 1]);
});

test.each([
  [{segment: 'mine'}, true],
  [{segment: 'assignedByMe'}, false],
  [{segment: 'overdue'}, false],
  [{projectId: 'project-2'}, false],
  [{priority: 'high'}, false],
  [{due: 'next7Days'}, true],
  [{due: 'none'}, false],
  [{query: 'CHAIR'}, true],
  [{query: 'desk'}, false],
])('a queued task matches %j: %s', (params, expected) => {
  const task = buildTask({dueDate: '2027-03-16'});

  expect(
    matchesParams(task, params, {userId: 'user-1', today: '2027-03-10'}),
  ).toBe(expected);
});
