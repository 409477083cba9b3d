import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildProject} from '@testing/builders/projects';
import {buildUser} from '@testing/builders/users';
import {buildPage, startFakeServer} from '@testing/fakeServer';
import {pressButton, typeText} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import ProjectsScreen from './ProjectsScreen';

test.each([
  ['manager', 1],
  ['employee', 0],
])(
  'the empty list of a %s has %i create buttons',
  async (role, expectedCount) => {
    startFakeServer({'GET /projects': buildPage([])});

    renderScreen(ProjectsScreen, {user: buildUser({role})});

    await screen.findByText('No projects yet');
    expect(
      screen.queryAllByRole('button', {name: 'Create a project'}),
    ).toHaveLength(expectedCount);
  },
);

test('requests the chosen sort order', async () => {
  const calls = startFakeServer({'GET /projects': buildPage([buildProject()])});
  renderScreen(ProjectsScreen);

  await pressButton('Sort');
  fireEvent.press(await screen.findByRole('radio', {name: 'Due date'}));

  await waitFor(() => expect(calls.at(-1).params.sort).toBe('dueDate'));
});

test('says when a search has no match', async () => {
  startFakeServer({
    'GET /projects': ({params}) =>
      buildPage(params.query ? [] : [buildProject()]),
  });
  renderScreen(ProjectsScreen);

  await pressButton('Search');
  typeText('Search projects', '预算');

  expect(await screen.findByText(/Nothing matches “预算”/)).toBeOnTheScreen();
});
