import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {writeQueue} from '@offline/writeQueue';
import {selectToken} from '@redux/slices/sessionSlice';
import {createTestStore} from '@testing/createTestStore';
import {startFakeServer} from '@testing/fakeServer';
import {renderWithProviders} from '@testing/renderWithProviders';
import SignOutButton from './SignOutButton';

const openConfirmation = store => {
  renderWithProviders(<SignOutButton />, {store});
  fireEvent.press(screen.getByText('Sign out'));
};

test('ends the session although the server is unreachable', async () => {
  startFakeServer({});
  const store = createTestStore();
  openConfirmation(store);

  fireEvent.press(screen.getAllByText('Sign out').at(-1));

  await waitFor(() => expect(selectToken(store.getState())).toBeNull());
});

test('warns about changes that have not been sent', async () => {
  const store = createTestStore();
  await store.dispatch(writeQueue.addEntry({id: '1', status: 'pending'}));
  await store.dispatch(writeQueue.addEntry({id: '2', status: 'failed'}));

  openConfirmation(store);

  expect(screen.getByText(/2 changes haven’t reached/)).toBeOnTheScreen();
  expect(screen.getByText('Sign out anyway')).toBeOnTheScreen();
});
