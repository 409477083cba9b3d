import {act, fireEvent, screen} from '@testing-library/react-native';
import {connectionChanged} from '@redux/slices/connectivitySlice';
import {buildProject} from '@testing/builders/projects';
import {buildTask} from '@testing/builders/tasks';
import {startFakeTaskServer} from '@testing/fakeTaskServer';
import {pressTexts, typeText} from '@testing/interactions';
import {renderWithProviders} from '@testing/renderWithProviders';
import ProjectTasksTab from '../ProjectTasksTab';

const BULK_UPDATE_ROUTE = 'POST /tasks/bulk-update';

const selectTwoTasks = async (secondTaskValues, savedValues) => {
  const tasks = [
    buildTask({dueDate: '2027-03-01'}),
    buildTask({id: 'task-2', title: 'Sign the lease', ...secondTaskValues}),
  ];
  const getCalls = startFakeTaskServer(tasks, {
    [BULK_UPDATE_ROUTE]: ({body}) => ({
      items: body.tasks.map(change => buildTask({...change, ...savedValues})),
    }),
    'POST /tasks/bulk-delete': null,
  });
  const {store} = renderWithProviders(
    <ProjectTasksTab project={buildProject()} filters={{}} />,
  );
  fireEvent(await screen.findByText('Order chairs'), 'longPress');
  fireEvent.press(await screen.findByText('Sign the lease'));
  return {store, getCalls};
};

test.each([
  ['Status', 'Done', {status: 'done'}],
  ['Assign', 'Chen Jie', {assigneeId: 'user-2'}],
])(
  '%s changes every selected task in one call',
  async (action, choice, expectedChange) => {
    const {getCalls} = await selectTwoTasks();

    await pressTexts(action, choice);

    await screen.findByText('2 tasks updated');
    expect(getCalls(BULK_UPDATE_ROUTE)).toMatchObject([
      {body: {tasks: [expectedChange, expectedChange]}},
    ]);
  },
);

test('an assignee that the server replaced is announced', async () => {
  await selectTwoTasks({}, {assigneeId: 'user-2'});

  await pressTexts('Status', 'Doing');

  expect(
    await screen.findByText(/2 tasks went to the project manager/),
  ).toBeOnTheScreen();
});

test('a shift sends absolute dates and skips tasks without one', async () => {
  const {getCalls} = await selectTwoTasks();
  await pressTexts('Dates', 'Earlier');

  typeText('Number of days', '３');
  await pressTexts('Shift 1 due date');

  await screen.findByText('1 task updated');
  expect(getCalls(BULK_UPDATE_ROUTE)[0].body.tasks).toEqual([
    {
      id: 'task-1',
      dueDate: '2027-02-26',
      expectedValues: {dueDate: '2027-03-01'},
    },
  ]);
});

test.each(['', '0', '1.5', '366'])(
  'a shift by "%s" days is rejected',
  async text => {
    await selectTwoTasks();
    await pressTexts('Dates');

    typeText('Number of days', text);
    await pressTexts('Shift 1 due date');

    expect(
      await screen.findByText('Enter a whole number from 1 to 365'),
    ).toBeOnTheScreen();
  },
);

test('Delete removes the selected tasks after a confirmation', async () => {
  const {getCalls} = await selectTwoTasks();

  await pressTexts('Delete', 'Delete 2 tasks');

  await screen.findByText('2 tasks deleted');
  expect(getCalls('POST /tasks/bulk-delete')).toMatchObject([
    {body: {taskIds: ['task-1', 'task-2']}},
  ]);
});

test('Delete names a selected task that the user cannot delete', async () => {
  await selectTwoTasks({allowedActions: ['edit', 'comment']});

  await pressTexts('Delete');

  expect(screen.getByText(/Deselect “Sign the lease”/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Delete 2 tasks')).toBeDisabled();
});

test('bulk actions are disabled offline, with an explanation', async () => {
  const {store} = await selectTwoTasks();
  await screen.findByText('2 selected');

  act(() => store.dispatch(connectionChanged(false)));

  expect(screen.getByRole('button', {name: 'Status'})).toBeDisabled();
  expect(screen.getByText(/Reconnect to do this/)).toBeOnTheScreen();
});
