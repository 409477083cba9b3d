import {act, fireEvent, screen} from '@testing-library/react-native';
import {selectQueuedWrites} from '@offline/writeQueue';
import {connectionChanged} from '@redux/slices/connectivitySlice';
import {buildTask} from '@testing/builders/tasks';
import {getRelativeDate} from '@testing/clock';
import {renderWithProviders} from '@testing/renderWithProviders';
import TaskRow from './TaskRow';

const renderOfflineRow = overrides => {
  const {store} = renderWithProviders(<TaskRow task={buildTask(overrides)} />);
  act(() => store.dispatch(connectionChanged(false)));
  return () => selectQueuedWrites(store.getState()).map(({args}) => args);
};

const swipeRow = direction =>
  fireEvent(screen.getByText('Order chairs'), 'swipeableWillOpen', direction);

test.each([
  [-3, '3 days overdue'],
  [-1, 'Yesterday'],
  [0, 'Today'],
])('a due date %i days from today shows as "%s"', (dayOffset, expectedText) => {
  renderOfflineRow({dueDate: getRelativeDate(dayOffset)});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a done task is not shown as overdue', () => {
  renderOfflineRow({dueDate: getRelativeDate(-3), status: 'done'});

  expect(screen.queryByText(/overdue/)).not.toBeOnTheScreen();
});

test.each([
  ['right', 'todo', 'doing'],
  ['right', 'doing', 'done'],
  ['left', 'doing', 'todo'],
  ['left', 'done', 'doing'],
])(
  'a swipe to the %s changes %s to %s',
  async (direction, status, expectedStatus) => {
    const getQueuedArgs = renderOfflineRow({status});

    swipeRow(direction);

    await screen.findByText('Waiting to send');
    expect(getQueuedArgs()).toEqual([
      {id: 'task-1', status: expectedStatus, expectedValues: {status}},
    ]);
  },
);

test('Undo queues the reverse of a tap on the status icon', async () => {
  const getQueuedArgs = renderOfflineRow();
  fireEvent.press(screen.getByLabelText('Start: Order chairs'));

  fireEvent.press(await screen.findByText('Undo'));

  await screen.findByLabelText('Start: Order chairs');
  expect(getQueuedArgs()).toMatchObject([
    {status: 'doing'},
    {status: 'todo', expectedValues: {status: 'doing'}},
  ]);
});

test('a task without the edit right has no status button', () => {
  renderOfflineRow({allowedActions: ['comment']});

  expect(screen.queryByLabelText('Start: Order chairs')).not.toBeOnTheScreen();
});

test('reopening the task of a former member announces the reassignment', async () => {
  renderOfflineRow({status: 'done', reassignsOnReopen: true});

  swipeRow('left');

  expect(
    await screen.findByText(/assigned to the project manager/),
  ).toBeOnTheScreen();
});
