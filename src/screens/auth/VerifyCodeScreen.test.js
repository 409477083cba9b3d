import {fireEvent, screen} from '@testing-library/react-native';
import {buildErrorResponse, startFakeServer} from '@testing/fakeServer';
import {typeText} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import VerifyCodeScreen from './VerifyCodeScreen';

const EMAIL = 'lin.mei@example.com';
const START_TIME = Date.now();

const setElapsedSeconds = seconds =>
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME + seconds * 1000);

const resendAfterCountdown = async () => {
  setElapsedSeconds(60);
  fireEvent.press(await screen.findByText('Send a new code'));
};

beforeEach(() => {
  setElapsedSeconds(0);
  renderScreen(VerifyCodeScreen, {
    user: null,
    params: {email: EMAIL, purpose: 'signIn'},
  });
});

afterEach(() => Date.now.mockRestore());

test('submits on the sixth digit and shows a wrong code’s error', async () => {
  const calls = startFakeServer({
    'POST /auth/code/verify': buildErrorResponse(401, 'invalid_code', [
      {field: 'code', code: 'invalid_code'},
    ]),
  });

  typeText('Code', '00000');
  typeText('Code', '000001');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(calls.map(call => call.body.code)).toEqual(['000001']);
});

test('counts down by the clock, not by timer ticks', async () => {
  setElapsedSeconds(45);

  expect(await screen.findByText('Send a new code in 15 s')).toBeOnTheScreen();
});

test('requests a new code and restarts the countdown', async () => {
  const calls = startFakeServer({'POST /auth/code/request': {}});

  await resendAfterCountdown();

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
  expect(screen.getByText('Send a new code in 60 s')).toBeOnTheScreen();
  expect(calls[0].body).toEqual({email: EMAIL, locale: 'en'});
});

test('allows another attempt at once when the request fails', async () => {
  startFakeServer({});

  await resendAfterCountdown();

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByText('Send a new code')).toBeOnTheScreen();
});
