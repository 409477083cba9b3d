import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import TaskRow from '@components/cards/TaskRow';
import {buildProject} from '@testing/builders/projects';
import {buildTask} from '@testing/builders/tasks';
import {buildErrorResponse, buildPage} from '@testing/fakeServer';
import {startFakeTaskServer} from '@testing/fakeTaskServer';
import {typeText} from '@testing/interactions';
import {renderScreen, renderWithProviders} from '@testing/renderWithProviders';
import {taskScreens} from '../screens';
import TaskDetailScreen from './TaskDetailScreen';

const renderDetail = (taskValues, routes) => {
  const getCalls = startFakeTaskServer([buildTask(taskValues)], routes);
  renderScreen(TaskDetailScreen, {params: {taskId: 'task-1'}});
  return getCalls;
};

test('a viewer without the edit right is told who can change the task', async () => {
  renderDetail({allowedActions: ['comment']});

  expect(await screen.findByText(/Only the assignee/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('a task of an archived project is read-only', async () => {
  renderDetail({isProjectArchived: true, allowedActions: []});

  expect(await screen.findByText(/this task is read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Edit')).not.toBeOnTheScreen();
});

test('a deleted task is no longer available', async () => {
  renderDetail({}, {'GET /tasks/task-1': buildErrorResponse(404, 'not_found')});

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('offline, a task that was never loaded opens from its row for comments', async () => {
  const task = buildTask();
  renderWithProviders(<TaskRow task={task} />, {screens: taskScreens});

  fireEvent.press(screen.getByText(task.title));

  expect(
    await screen.findByRole('heading', {name: task.title}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a comment')).toBeOnTheScreen();
});

test('the menu has no Delete item without the delete right', async () => {
  renderDetail({allowedActions: ['edit', 'comment']});

  fireEvent.press(await screen.findByLabelText('More actions'));

  expect(screen.getByText('Move to another project')).toBeOnTheScreen();
  expect(screen.queryByText('Delete task')).not.toBeOnTheScreen();
});

test('a tap on the priority edits that field only', async () => {
  const getCalls = renderDetail();

  fireEvent.press(await screen.findByText('Priority'));
  fireEvent.press(screen.getByText('High'));

  await screen.findByText('Saved');
  expect(getCalls('PATCH /tasks/task-1')[0].body).toEqual({
    priority: 'high',
    expectedValues: {priority: 'normal'},
  });
});

test('a move that changes the assignee says so', async () => {
  renderDetail(
    {},
    {
      'GET /projects': buildPage([
        buildProject({id: 'project-2', name: 'Spring launch'}),
      ]),
      'PATCH /tasks/task-1': buildTask({
        assigneeId: 'user-3',
        assigneeName: 'Zhou Wen',
      }),
    },
  );
  fireEvent.press(await screen.findByLabelText('More actions'));

  fireEvent.press(screen.getByText('Move to another project'));
  fireEvent.press(await screen.findByText('Spring launch'));

  expect(
    await screen.findByText(/Moved and assigned to Zhou Wen/),
  ).toBeOnTheScreen();
});

test('a checklist item is checked until the server rejects the change', async () => {
  let sendResponse;
  const response = new Promise(resolve => {
    sendResponse = resolve;
  });
  renderDetail(
    {checklist: [{id: 'item-1', text: 'Count the desks', isDone: false}]},
    {'PATCH /tasks/task-1/checklist-items/item-1': () => response},
  );
  fireEvent.press(await screen.findByRole('checkbox'));
  await screen.findByRole('checkbox', {checked: true});

  sendResponse(buildErrorResponse(403, 'task_action_forbidden'));

  await screen.findByText(/You don’t have permission/);
  await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
});

test('pasted lines become checklist items in order', async () => {
  const route = 'POST /tasks/task-1/checklist-items';
  const getCalls = renderDetail({}, {[route]: buildTask()});
  fireEvent.press(await screen.findByText('Add a checklist item'));

  typeText('Add a checklist item', '1. Count\n2. Order');

  await waitFor(() =>
    expect(getCalls(route).map(({body}) => body.text)).toEqual([
      'Count',
      'Order',
    ]),
  );
});
