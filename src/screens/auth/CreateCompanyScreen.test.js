import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getTimeZone} from 'react-native-localize';
import {buildUser} from '@testing/builders/users';
import {buildErrorResponse, startFakeServer} from '@testing/fakeServer';
import {typeText} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import CreateCompanyScreen from './CreateCompanyScreen';

const NEW_ADMIN = buildUser({
  company: null,
  hasPassword: false,
  needsProfile: true,
});

const submitForm = textsByLabel => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    typeText(label, text);
  }
  fireEvent.press(screen.getByRole('button', {name: 'Create company'}));
};

test('shows the error of each invalid field', async () => {
  renderScreen(CreateCompanyScreen, {user: NEW_ADMIN});

  submitForm({'Company name': '  ', Password: 'short'});

  expect(await screen.findByText('Enter the company’s name')).toBeOnTheScreen();
  expect(screen.getByText('Enter your name')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('offers UTC when the device timezone has no IANA name', () => {
  getTimeZone.mockReturnValue('GMT+08:00');

  renderScreen(CreateCompanyScreen, {user: NEW_ADMIN});

  expect(screen.getByText('Universal time · UTC+00:00')).toBeOnTheScreen();
});

test('a retry repeats the company id and not the saved password', async () => {
  const calls = startFakeServer({
    'PATCH /me': {...NEW_ADMIN, hasPassword: true},
    'POST /companies': buildErrorResponse(500, 'internal_error'),
  });
  renderScreen(CreateCompanyScreen, {user: NEW_ADMIN});
  submitForm({
    'Company name': 'Test Co',
    'Your name': 'Qian Yu',
    Password: 'a long password',
  });
  await screen.findByText(/The server ran into a problem/);

  submitForm({});

  await waitFor(() => expect(calls).toHaveLength(3));
  await screen.findByText(/The server ran into a problem/);
  expect(calls[0].body).toEqual({password: 'a long password'});
  expect(calls[2]).toEqual(calls[1]);
});
