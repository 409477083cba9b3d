import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {selectToken, sessionEnded} from '@redux/slices/sessionSlice';
import {
  selectLocale,
  selectServerUrl,
  settingsChanged,
} from '@redux/slices/settingsSlice';
import {buildUser} from '@testing/builders/users';
import {createTestStore, TEST_SERVER_URL} from '@testing/createTestStore';
import {buildErrorResponse, startFakeServer} from '@testing/fakeServer';
import {pressButton, typeText} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import SignInScreen from './SignInScreen';

const submitCredentials = async (email, password) => {
  typeText('Work e-mail', email);
  typeText('Password', password);
  await pressButton('Sign in');
};

const submitServerAddress = async address => {
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  await pressButton('Connect');
};

const renderWithAccount = user => {
  const calls = startFakeServer({
    'POST /auth/password': {token: 'new-token', user},
  });
  return {calls, ...renderScreen(SignInScreen, {user: null})};
};

const waitForSession = store =>
  waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));

test('sends the normalized address and the password as typed', async () => {
  const {calls, store} = renderWithAccount(buildUser());

  await submitCredentials(' Lin.Mei＠example。com ', ' secret ');

  await waitForSession(store);
  expect(calls[0].body).toEqual({
    email: 'lin.mei@example.com',
    password: ' secret ',
  });
});

test('switches to the language of the account', async () => {
  const {store} = renderWithAccount(buildUser({locale: 'zh'}));

  await submitCredentials('lin.mei@example.com', 'secret');

  await waitForSession(store);
  expect(selectLocale(store.getState())).toBe('zh');
});

test('keeps a language that was chosen on Sign in', async () => {
  const {store} = renderWithAccount(buildUser({locale: 'zh'}));
  await pressButton('中文');
  await pressButton('English');

  await submitCredentials('lin.mei@example.com', 'secret');

  await waitForSession(store);
  expect(selectLocale(store.getState())).toBe('en');
});

test('shows field errors without calling the server', async () => {
  const {calls} = renderWithAccount(buildUser());

  await submitCredentials('lin.mei', '');

  expect(await screen.findByText(/Enter an address such as/)).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(calls).toEqual([]);
});

test.each([
  [{}, /The server can’t be reached/],
  [
    {'POST /auth/password': buildErrorResponse(429, 'rate_limited')},
    /Too many attempts/,
  ],
])('explains failure %# and keeps the input', async (routes, message) => {
  startFakeServer(routes);
  renderScreen(SignInScreen, {user: null});

  await submitCredentials('lin.mei@example.com', 'secret');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
});

test('reveals the password on request', async () => {
  renderScreen(SignInScreen, {user: null});
  const passwordInput = screen.getByLabelText('Password');
  expect(passwordInput).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(passwordInput).toHaveProp('secureTextEntry', false);
});

test.each([
  ['session_expired', /Your session has ended/],
  ['user_deactivated', /Your account has been deactivated/],
])('explains %s and prefills the address', (endReason, message) => {
  const store = createTestStore();
  store.dispatch(sessionEnded(endReason));

  renderScreen(SignInScreen, {store});

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('lin.mei@example.com')).toBeOnTheScreen();
});

test('asks for the server address before showing the form', async () => {
  startFakeServer({'GET /health': {status: 'ok', service: 'tongban'}});
  const store = createTestStore({user: null});
  store.dispatch(settingsChanged({serverUrl: ''}));
  renderScreen(SignInScreen, {store});

  await pressButton('Enter address');
  await submitServerAddress('Work.Example.com/');

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
  expect(selectServerUrl(store.getState())).toBe('https://work.example.com');
});

test.each([
  ['no server', {}, /No server answers/],
  [
    'another website',
    {'GET /health': () => new Response('<html></html>')},
    /isn’t a Tongban server/,
  ],
])(
  'keeps the old address when the new one is %s',
  async (_, routes, message) => {
    startFakeServer(routes);
    const {store} = renderScreen(SignInScreen, {user: null});

    await pressButton(/Change the server address/);
    await submitServerAddress('other.example.com');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(selectServerUrl(store.getState())).toBe(TEST_SERVER_URL);
  },
);
