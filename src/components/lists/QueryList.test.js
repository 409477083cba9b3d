import {act, fireEvent, screen} from '@testing-library/react-native';
import Users from 'lucide-react-native/icons/users';
import {revalidateQueries} from '@api/api';
import {usersApi} from '@api/usersApi';
import Screen from '@components/layout/Screen';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {
  buildErrorResponse,
  buildPage,
  startFakeServer,
} from '@testing/fakeServer';
import {pressButton} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import ListRow from './ListRow';
import QueryList from './QueryList';

const FIRST_USER = {id: '1', name: 'Zhou Wen'};
const SECOND_USER = {id: '2', name: 'Chen Jie'};

const UserListScreen = () => (
  <Screen>
    <QueryList
      query={usePagedQuery(usersApi.endpoints.listUsers, {})}
      renderItem={({item}) => <ListRow title={item.name} />}
      emptyState={{icon: Users, title: 'No users'}}
    />
  </Screen>
);

/** Returns a store whose list was shown, closed and then invalidated. */
const createStoreWithStaleList = async () => {
  startFakeServer({'GET /users': buildPage([FIRST_USER])});
  const {store} = renderScreen(UserListScreen);
  await screen.findByText(FIRST_USER.name);
  screen.unmount();
  await act(async () => store.dispatch(revalidateQueries()));
  return store;
};

test('shows a skeleton until the first response', async () => {
  startFakeServer({'GET /users': buildPage([])});

  renderScreen(UserListScreen);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(await screen.findByText('No users')).toBeOnTheScreen();
});

test('Retry loads the list after a server error', async () => {
  startFakeServer({'GET /users': buildErrorResponse(500, 'internal_error')});
  renderScreen(UserListScreen);
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  startFakeServer({'GET /users': buildPage([FIRST_USER])});

  fireEvent.press(retryButton);

  expect(await screen.findByText(FIRST_USER.name)).toBeOnTheScreen();
});

test('explains being offline when nothing is cached', async () => {
  renderScreen(UserListScreen);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('renders cached rows before any response', async () => {
  const store = await createStoreWithStaleList();
  startFakeServer({'GET /users': buildPage([SECOND_USER])});

  renderScreen(UserListScreen, {store});

  expect(screen.getByText(FIRST_USER.name)).toBeOnTheScreen();
  expect(await screen.findByText(SECOND_USER.name)).toBeOnTheScreen();
});

test('keeps cached rows under the Offline banner when the call fails', async () => {
  const store = await createStoreWithStaleList();
  startFakeServer({});

  renderScreen(UserListScreen, {store});

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(FIRST_USER.name)).toBeOnTheScreen();
});

test('a row that repeats on the next page is shown once', async () => {
  startFakeServer({
    'GET /users': ({params}) =>
      params.offset === '0'
        ? buildPage([FIRST_USER], 1)
        : buildPage([FIRST_USER, SECOND_USER]),
  });
  renderScreen(UserListScreen);

  await pressButton('Show more');

  expect(await screen.findByText(SECOND_USER.name)).toBeOnTheScreen();
  expect(screen.getAllByText(FIRST_USER.name)).toHaveLength(1);
});
