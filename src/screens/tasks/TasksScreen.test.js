import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildTask} from '@testing/builders/tasks';
import {getRelativeDate} from '@testing/clock';
import {startFakeTaskServer} from '@testing/fakeTaskServer';
import {typeText} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import TasksScreen from './TasksScreen';

test('Mine groups the tasks by due date', async () => {
  const dueDates = [...[-1, 0, 0, 5].map(getRelativeDate), null];
  startFakeTaskServer(
    dueDates.map((dueDate, index) => buildTask({id: `task-${index}`, dueDate})),
  );

  renderScreen(TasksScreen);

  for (const label of ['Overdue 1', 'Today 2', 'Later 1', 'No due date 1']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

test('the segment parameter selects its tab', async () => {
  startFakeTaskServer([]);

  renderScreen(TasksScreen, {params: {segment: 'overdue'}});

  expect(await screen.findByText('Nothing is overdue')).toBeOnTheScreen();
});

test('a search narrows the current segment', async () => {
  const getCalls = startFakeTaskServer([]);
  renderScreen(TasksScreen);

  fireEvent.press(screen.getByLabelText('Search'));
  typeText('Search tasks', ' 预算 ');

  await waitFor(() =>
    expect(getCalls('GET /tasks').at(-1).params).toMatchObject({
      segment: 'mine',
      query: '预算',
    }),
  );
});
