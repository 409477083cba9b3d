import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {selectAppearance} from '@redux/slices/settingsSlice';
import {buildUser} from '@testing/builders/users';
import {startFakeServer} from '@testing/fakeServer';
import {renderScreen} from '@testing/renderWithProviders';
import MeScreen from './MeScreen';
import {meScreens} from './screens';

const renderOffline = async userOverrides => {
  startFakeServer({});
  const user = buildUser(userOverrides);
  const {store} = renderScreen(MeScreen, {user, screens: meScreens});
  await screen.findByText(/Updates resume when you reconnect/);
  return store;
};

test('shows the department and the company', async () => {
  await renderOffline({departmentName: 'Finance'});

  expect(screen.getByText('Finance · Test Co')).toBeOnTheScreen();
});

test.each([
  ['admin', 1],
  ['manager', 0],
  ['employee', 0],
])('role=%s sees %i Admin sections', async (role, expectedCount) => {
  await renderOffline({role});

  expect(screen.queryAllByRole('heading', {name: 'Admin'})).toHaveLength(
    expectedCount,
  );
});

test('saves the chosen appearance', async () => {
  const store = await renderOffline();

  fireEvent.press(screen.getByText('Appearance'));
  fireEvent.press(await screen.findByText('Dark'));

  await waitFor(() => expect(selectAppearance(store.getState())).toBe('dark'));
});

test('asks for no current password when the account has none', async () => {
  await renderOffline({hasPassword: false});

  fireEvent.press(screen.getByText('Lin Mei'));
  fireEvent.press(await screen.findByText('Not set'));

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();
});
