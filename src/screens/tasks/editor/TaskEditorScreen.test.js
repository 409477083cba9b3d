import {act, fireEvent, screen} from '@testing-library/react-native';
import {useEffect} from 'react';
import {ROUTES} from '@navigation/routeNames';
import {selectQueuedWrites} from '@offline/writeQueue';
import {connectionChanged} from '@redux/slices/connectivitySlice';
import {buildTask} from '@testing/builders/tasks';
import {getRelativeDate} from '@testing/clock';
import {buildErrorResponse, buildPage} from '@testing/fakeServer';
import {startFakeTaskServer} from '@testing/fakeTaskServer';
import {renderScreen} from '@testing/renderWithProviders';
import {taskScreens} from '../screens';

const openEditor = async (params, routes) => {
  const task = buildTask();
  const getCalls = startFakeTaskServer([task], routes);
  const PreviousScreen = ({navigation}) => {
    useEffect(
      () => navigation.navigate(ROUTES.taskEditor, params),
      [navigation],
    );
    return null;
  };
  const {store} = renderScreen(PreviousScreen, {screens: taskScreens});
  const titleInput = await screen.findByLabelText('Title');
  return {getCalls, store, task, titleInput};
};

const pressSave = () => fireEvent.press(screen.getByLabelText('Save'));

test('a blank title shows an error', async () => {
  await openEditor();

  pressSave();

  expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
});

test('a new task is saved with the chosen values and the editor closes', async () => {
  const {getCalls, titleInput} = await openEditor();
  fireEvent.changeText(titleInput, ' Book the movers ');
  fireEvent.press(screen.getByText('Tomorrow'));
  fireEvent.press(screen.getByText('High'));

  pressSave();

  await screen.findByText('Task created');
  expect(getCalls('POST /tasks')[0].body).toMatchObject({
    title: 'Book the movers',
    assigneeId: 'user-1',
    dueDate: getRelativeDate(1),
    priority: 'high',
  });
  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});

test('a rejected assignee shows its error and keeps the title', async () => {
  const code = 'assignee_not_eligible';
  const {titleInput} = await openEditor(
    {},
    {
      'POST /tasks': buildErrorResponse(422, code, [
        {field: 'assigneeId', code},
      ]),
    },
  );
  fireEvent.changeText(titleInput, 'Book the movers');

  pressSave();

  expect(
    await screen.findByText(/Choose an active colleague/),
  ).toBeOnTheScreen();
  expect(titleInput).toHaveDisplayValue('Book the movers');
});

test('a new task whose call fails is queued with the same id', async () => {
  const {getCalls, store, titleInput} = await openEditor(
    {},
    {'POST /tasks': () => Promise.reject(new TypeError('Connection reset'))},
  );
  fireEvent.changeText(titleInput, 'Book the movers');

  pressSave();

  await screen.findByText('Task created');
  expect(selectQueuedWrites(store.getState())).toMatchObject([
    {args: getCalls('POST /tasks')[0].body},
  ]);
});

test('an existing task cannot be saved offline', async () => {
  const {store} = await openEditor({taskId: 'task-1'});

  act(() => store.dispatch(connectionChanged(false)));

  expect(await screen.findByLabelText('Save')).toBeDisabled();
});

test('choosing a project without the assignee assigns its manager', async () => {
  const manager = {id: 'user-3', name: 'Zhou Wen', active: true};
  const project = {
    id: 'project-2',
    name: 'Spring launch',
    manager,
    members: [manager],
  };
  await openEditor(
    {},
    {'GET /projects': buildPage([project]), 'GET /projects/project-2': project},
  );

  fireEvent.press(screen.getByLabelText('Project: None'));
  fireEvent.press(await screen.findByText('Spring launch'));

  expect(await screen.findByLabelText('Assignee: Zhou Wen')).toBeOnTheScreen();
  expect(screen.getByText(/Lin Mei isn’t in this project/)).toBeOnTheScreen();
});

test('"Use theirs" replaces the draft of a stale field', async () => {
  const code = 'stale_edit';
  const {task, titleInput} = await openEditor(
    {taskId: 'task-1'},
    {
      'PATCH /tasks/task-1': buildErrorResponse(409, code, [
        {field: 'title', code},
      ]),
    },
  );
  fireEvent.changeText(titleInput, 'Order 12 chairs');
  task.title = 'Order 18 chairs';
  pressSave();

  fireEvent.press(await screen.findByText('Use theirs'));

  expect(await screen.findByDisplayValue('Order 18 chairs')).toBeOnTheScreen();
});
