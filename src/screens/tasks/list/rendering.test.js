import '@shopify/flash-list/jestSetup';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import TaskRowMetadata from '@components/cards/TaskRowMetadata';
import {selectQueuedWrites} from '@offline/writeQueue';
import {startWriteQueueReplay} from '@offline/writeQueueReplay';
import {buildProject} from '@testing/builders/projects';
import {buildTask} from '@testing/builders/tasks';
import {startFakeTaskServer} from '@testing/fakeTaskServer';
import {renderWithProviders} from '@testing/renderWithProviders';
import ProjectTasksTab from '../ProjectTasksTab';

// Each render of a row renders this child once.
jest.mock('@components/cards/TaskRowMetadata', () => jest.fn(() => null));

const getRenderedTaskIds = () =>
  new Set(TaskRowMetadata.mock.calls.map(([{task}]) => task.id));

const renderProject = async taskCount => {
  TaskRowMetadata.mockClear();
  startFakeTaskServer(
    Array.from({length: taskCount}, (_, index) =>
      buildTask({id: `task-${index}`, title: `Task ${index}`}),
    ),
  );
  const {store} = renderWithProviders(
    <ProjectTasksTab project={buildProject()} filters={{}} />,
  );
  await screen.findByLabelText(`To do ${taskCount}`);
  await screen.findByText('Task 4');
  return store;
};

test('a status change and its refetch render only the changed row', async () => {
  const store = await renderProject(5);
  const stopReplay = startWriteQueueReplay(store);
  TaskRowMetadata.mockClear();

  fireEvent.press(screen.getByLabelText('Start: Task 1'));

  await screen.findByLabelText('Doing 1');
  await waitFor(() => expect(selectQueuedWrites(store.getState())).toEqual([]));
  stopReplay();
  expect(screen.getByLabelText('To do 4')).toBeOnTheScreen();
  expect(getRenderedTaskIds()).toEqual(new Set(['task-1']));
});

test('a project of 5,000 tasks mounts fewer than 40 rows', async () => {
  await renderProject(5000);

  expect(getRenderedTaskIds().size).toBeLessThan(40);
});
