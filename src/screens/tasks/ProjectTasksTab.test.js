import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {buildProject} from '@testing/builders/projects';
import {buildTask} from '@testing/builders/tasks';
import {startFakeTaskServer} from '@testing/fakeTaskServer';
import {typeText} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import ProjectTasksTab from './ProjectTasksTab';

const LONG_TITLE = '预'.repeat(101);

const renderTab = async ({project = buildProject()} = {}) => {
  const getCalls = startFakeTaskServer(
    [
      buildTask(),
      buildTask({id: 'task-2', title: 'Sign the lease', status: 'done'}),
    ],
    {'POST /tasks/bulk-create': ({body}) => ({items: body.tasks})},
  );
  const ProjectScreen = () => {
    const [filters, setFilters] = useState({});
    return (
      <ProjectTasksTab
        project={project}
        filters={filters}
        onChangeFilters={setFilters}
      />
    );
  };
  renderScreen(ProjectScreen);
  await screen.findByText('Order chairs');
  return getCalls;
};

const typeInlineTitle = async text => {
  fireEvent.press(await screen.findByText('Add a task'));
  const input = screen.getByLabelText('Add a task');
  fireEvent.changeText(input, text);
  return input;
};

test('the Done group starts collapsed and opens on a tap', async () => {
  await renderTab();
  const header = await screen.findByLabelText('Done 1');
  expect(screen.queryByText('Sign the lease')).not.toBeOnTheScreen();

  fireEvent.press(header);

  expect(await screen.findByText('Sign the lease')).toBeOnTheScreen();
});

test('the inline input adds a task and stays open for the next', async () => {
  await renderTab();

  fireEvent(await typeInlineTitle('Measure the floor'), 'submitEditing');

  expect(await screen.findByText('Measure the floor')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('');
});

test('the inline input keeps a title that is too long', async () => {
  await renderTab();

  fireEvent(await typeInlineTitle(LONG_TITLE), 'submitEditing');

  expect(screen.getByText('Use 100 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue(LONG_TITLE);
});

test('an invalid pasted line is named and blocks the creation', async () => {
  await renderTab();

  await typeInlineTitle(`First\n${LONG_TITLE}\nThird`);

  expect(
    screen.getByText('Line 2: Use 100 characters or fewer'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Create 3 tasks')).toBeDisabled();
});

test('an invalid pasted line can be corrected in the preview', async () => {
  const getCalls = await renderTab();
  await typeInlineTitle(`- First\n- ${LONG_TITLE}`);

  typeText('Line 2', 'Second');
  fireEvent.press(screen.getByLabelText('Create 2 tasks'));

  await screen.findByText('2 tasks created');
  expect(getCalls('POST /tasks/bulk-create')).toMatchObject([
    {body: {tasks: [{title: 'First'}, {title: 'Second'}]}},
  ]);
});

test('the filter sheet applies its filters and sort order', async () => {
  const getCalls = await renderTab();
  fireEvent.press(screen.getByText('Filter'));

  for (const label of ['High', 'Next 7 days', 'Newest', 'Apply']) {
    fireEvent.press(screen.getByText(label));
  }

  await waitFor(() =>
    expect(getCalls('GET /tasks').at(-1).params).toMatchObject({
      priority: 'high',
      due: 'next7Days',
      sort: 'newest',
    }),
  );
});

test('an archived project offers no way to add a task', async () => {
  await renderTab({project: buildProject({allowedActions: []})});

  expect(screen.queryByText('Add a task')).not.toBeOnTheScreen();
  expect(screen.queryByLabelText('New task')).not.toBeOnTheScreen();
});
