import {act, renderAsync, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import AppProviders from '@providers/AppProviders';
import {sessionStarted} from '@redux/slices/sessionSlice';
import {buildUser} from '@testing/builders/users';
import {createFakeAdapters} from '@testing/createFakeAdapters';
import {createTestStore} from '@testing/createTestStore';
import {pressButton} from '@testing/interactions';
import RootNavigator from './RootNavigator';

// Shows the task that it mounted with, as a screen's own state would.
jest.mock('@screens/tasks/detail/TaskDetailScreen', () => {
  const {useState} = require('react');
  const Header = require('@components/layout/Header').default;
  return function FakeTaskDetailScreen({route}) {
    const [taskId] = useState(route.params.taskId);
    return <Header title={`Task ${taskId}`} />;
  };
});

jest.mock('./TabNavigator', () => {
  const Header = require('@components/layout/Header').default;
  return function FakeTabNavigator() {
    return <Header title="Tabs" leading="none" />;
  };
});

const renderApp = async ({user}) => {
  const adapters = createFakeAdapters();
  const store = createTestStore({user, adapters});
  // The navigator mounts after the initial URL resolves; this flushes its effects.
  await renderAsync(
    <AppProviders store={store} adapters={adapters}>
      <RootNavigator />
    </AppProviders>,
  );
  await screen.findAllByRole('heading');
  return store;
};

const openLink = url =>
  act(async () => {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    listener({url});
  });

const signIn = store =>
  act(async () => {
    store.dispatch(sessionStarted({token: 'test-token', user: buildUser()}));
  });

test('a link that starts the app opens its record', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('tongban://tasks/a');

  await renderApp({user: buildUser()});

  expect(screen.getByText('Task a')).toBeOnTheScreen();
});

test('a link that starts the app while signed out opens after sign-in', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('tongban://tasks/a');
  const store = await renderApp({user: null});

  await signIn(store);

  expect(screen.getByText('Task a')).toBeOnTheScreen();
});

test('Back from a link that arrived while signed out shows the tabs', async () => {
  const store = await renderApp({user: null});
  await openLink('tongban://tasks/a');
  await signIn(store);

  await pressButton('Back');

  expect(screen.getByText('Tabs')).toBeOnTheScreen();
});

test('a link to another record does not keep the state of the open one', async () => {
  await renderApp({user: buildUser()});
  await openLink('tongban://tasks/a');

  await openLink('tongban://tasks/b');

  expect(screen.getByText('Task b')).toBeOnTheScreen();
});
