import {act, screen} from '@testing-library/react-native';
import {enqueueNewTask} from '@offline/taskWrites';
import {buildAttendanceCard} from '@testing/builders/attendance';
import {buildProject} from '@testing/builders/projects';
import {buildUser} from '@testing/builders/users';
import {getRelativeDate} from '@testing/clock';
import {startFakeServer} from '@testing/fakeServer';
import {renderScreen} from '@testing/renderWithProviders';
import WorkbenchScreen from './WorkbenchScreen';

const renderWorkbench = async (overrides, user = buildUser()) => {
  const calls = startFakeServer({
    'GET /workbench': {
      today: getRelativeDate(0),
      attendance: buildAttendanceCard({rule: null}),
      pendingApprovalCount: 0,
      overdueTaskCount: 0,
      unreadNotificationCount: 0,
      tasksDueToday: [],
      hasMoreTasksDueToday: false,
      recentProjects: [],
      setup: null,
      ...overrides,
    },
  });
  const {store} = renderScreen(WorkbenchScreen, {user});
  await screen.findByText('Recent projects');
  return {calls, store};
};

test('renders its cards from one request', async () => {
  const {calls} = await renderWorkbench({
    pendingApprovalCount: 3,
    recentProjects: [buildProject()],
  });

  expect(screen.getByRole('button', {name: 'To approve'})).toHaveTextContent(
    '3To approve',
  );
  expect(screen.getByText('Office fit-out')).toBeOnTheScreen();
  expect(calls.map(({route}) => route)).toEqual(['GET /workbench']);
});

test('offers an employee a new task but no new project', async () => {
  await renderWorkbench({}, buildUser({role: 'employee'}));

  expect(screen.getByText('Create a task')).toBeOnTheScreen();
  expect(screen.queryByText('Create a project')).not.toBeOnTheScreen();
});

test('lists a task due today that has not reached the server', async () => {
  const {store} = await renderWorkbench();
  const body = {
    id: 'task-1',
    title: 'Call the movers',
    assigneeId: buildUser().id,
    dueDate: getRelativeDate(0),
  };

  await act(async () =>
    store.dispatch(enqueueNewTask(body, {assigneeName: 'Lin Mei'})),
  );

  expect(await screen.findByText('Call the movers')).toBeOnTheScreen();
});
