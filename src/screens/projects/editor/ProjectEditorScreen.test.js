import {fireEvent, screen} from '@testing-library/react-native';
import {buildErrorResponse, startFakeServer} from '@testing/fakeServer';
import {typeText} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import ProjectEditorScreen from './ProjectEditorScreen';

const submitName = name => {
  renderScreen(ProjectEditorScreen);
  typeText('Name', name);
  fireEvent.press(screen.getByRole('button', {name: 'Create project'}));
};

test.each([
  ['Enter a project name', '   '],
  ['Use 100 characters or fewer', '项'.repeat(101)],
])('shows "%s" and sends nothing', async (expectedError, name) => {
  const calls = startFakeServer({});

  submitName(name);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(calls).toEqual([]);
});

test('keeps the input when the server rejects it', async () => {
  startFakeServer({
    'POST /projects': buildErrorResponse(403, 'manager_role_required'),
  });

  submitName('Office move');

  await screen.findByText('Only managers and admins can create projects.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office move');
});

test('says that a deleted project is no longer available', async () => {
  startFakeServer({
    'GET /projects/project-1': buildErrorResponse(404, 'not_found'),
  });

  renderScreen(ProjectEditorScreen, {params: {projectId: 'project-1'}});

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
