import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeAdapters} from '@testing/createFakeAdapters';
import {buildErrorResponse, startFakeServer} from '@testing/fakeServer';
import {pressButton} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import NotificationSettingsScreen from './NotificationSettingsScreen';

const SETTINGS = {
  categories: [
    {category: 'mentions', isAlertEnabled: true, isEmailEnabled: true},
  ],
};

test('a failed save restores the switch and shows the error', async () => {
  startFakeServer({
    'GET /notification-settings': SETTINGS,
    'PATCH /notification-settings/mentions': buildErrorResponse(
      500,
      'internal_error',
    ),
  });
  renderScreen(NotificationSettingsScreen);

  fireEvent(
    await screen.findByLabelText('E-mail: Mentions'),
    'valueChange',
    false,
  );

  expect(
    await screen.findByText(/The server ran into a problem/),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', {
      name: 'E-mail: Mentions',
      checked: true,
    }),
  ).toBeOnTheScreen();
});

test('a denied permission links to the system settings', async () => {
  startFakeServer({'GET /notification-settings': SETTINGS});
  const adapters = createFakeAdapters();
  adapters.notifier.checkPermission.mockResolvedValue(false);
  renderScreen(NotificationSettingsScreen, {adapters});

  await pressButton('Open settings');

  expect(adapters.permissions.openSettings).toHaveBeenCalled();
});
