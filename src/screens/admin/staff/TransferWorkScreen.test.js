import {fireEvent, screen} from '@testing-library/react-native';
import {buildErrorResponse, startFakeServer} from '@testing/fakeServer';
import {renderScreen} from '@testing/renderWithProviders';
import TransferWorkScreen from './TransferWorkScreen';

const EMPTY_GROUP = {count: 0, titles: []};

const renderAction = (action, tasks = EMPTY_GROUP) => {
  startFakeServer({
    'GET /users/user-2/open-work': {
      tasks,
      projects: EMPTY_GROUP,
      requests: EMPTY_GROUP,
      templates: EMPTY_GROUP,
    },
    'PATCH /users/user-2': buildErrorResponse(409, 'last_admin'),
  });
  renderScreen(TransferWorkScreen, {
    params: {action, userId: 'user-2', name: 'Gao Lei'},
  });
};

test('offers no transfer when nothing is open', async () => {
  renderAction('deactivate');

  expect(await screen.findByText('Nothing open')).toBeOnTheScreen();
  expect(screen.queryByText('Choose a colleague')).not.toBeOnTheScreen();
});

test('revoking an invitation with open work requires a colleague', async () => {
  renderAction('revokeInvitation', {count: 1, titles: ['Order chairs']});
  await screen.findByText('1 open task');

  fireEvent.press(screen.getByRole('button', {name: 'Revoke invitation'}));

  expect(
    await screen.findByText('Choose who takes over the open work.'),
  ).toBeOnTheScreen();
});

test('explains why the last admin cannot be deactivated', async () => {
  renderAction('deactivate');
  await screen.findByText('Nothing open');

  fireEvent.press(screen.getByRole('button', {name: 'Deactivate'}));

  expect(
    await screen.findByText(/Make someone else an admin first/),
  ).toBeOnTheScreen();
});
