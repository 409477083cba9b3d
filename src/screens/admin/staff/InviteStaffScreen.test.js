import {fireEvent, screen} from '@testing-library/react-native';
import {buildErrorResponse, startFakeServer} from '@testing/fakeServer';
import {typeText} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import InviteStaffScreen from './InviteStaffScreen';

const INVALID_ENTRY = {text: 'wu@', email: null, name: null, status: 'invalid'};
const VALID_ENTRY = {
  text: 'li@a.example',
  email: 'li@a.example',
  name: null,
  status: 'valid',
};

const submitAddresses = text => {
  renderScreen(InviteStaffScreen);
  typeText('E-mail addresses', text);
  fireEvent.press(screen.getByRole('button', {name: 'Send invitations'}));
};

test('blank text is an error under the field', async () => {
  submitAddresses(' \n');

  expect(
    await screen.findByText('Enter at least one e-mail address'),
  ).toBeOnTheScreen();
});

test('a list with no valid entry sends no invitation', async () => {
  const calls = startFakeServer({
    'POST /invitations/preview': {entries: [INVALID_ENTRY]},
  });

  submitAddresses('wu@');

  expect(
    await screen.findByText(/None of these can be invited/),
  ).toBeOnTheScreen();
  expect(calls.map(call => call.route)).not.toContain('POST /invitations');
});

test('a list of more than 500 addresses names the limit', async () => {
  const code = 'too_many_invitations';
  startFakeServer({
    'POST /invitations/preview': buildErrorResponse(422, code, [
      {field: 'text', code},
    ]),
  });

  submitAddresses('li@a.example');

  expect(
    await screen.findByText('Invite at most 500 people at a time.'),
  ).toBeOnTheScreen();
});

test('a failed call keeps the text', async () => {
  startFakeServer({
    'POST /invitations/preview': {entries: [VALID_ENTRY]},
    'POST /invitations': buildErrorResponse(500, 'internal_error'),
  });

  submitAddresses('li@a.example');

  expect(
    await screen.findByText(/The server ran into a problem/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail addresses')).toHaveDisplayValue(
    'li@a.example',
  );
});
