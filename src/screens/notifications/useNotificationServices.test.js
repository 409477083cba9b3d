import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {notificationsApi} from '@api/notificationsApi';
import {ROUTES} from '@navigation/routeNames';
import {buildNotification} from '@testing/builders/notifications';
import {buildPage, startFakeServer} from '@testing/fakeServer';
import {renderScreen} from '@testing/renderWithProviders';
import {useNotificationServices} from './useNotificationServices';

const ServicesScreen = () => {
  useNotificationServices();
  const {data} =
    notificationsApi.endpoints.listLatestNotifications.useQueryState();
  return <Text>{`Loaded ${data?.items.length}`}</Text>;
};

const TaskScreen = ({route}) => <Text>{route.params.taskId}</Text>;
const InboxScreen = () => <Text>Inbox</Text>;
const DESTINATION_SCREENS = [
  {name: ROUTES.taskDetail, component: TaskScreen},
  {name: ROUTES.notifications, component: InboxScreen},
];

const renderServices = async () => {
  const items = [buildNotification({id: 'existing'})];
  startFakeServer({'GET /notifications': buildPage(items)});
  const {adapters, store} = renderScreen(ServicesScreen, {
    screens: DESTINATION_SCREENS,
  });
  await screen.findByText('Loaded 1');

  const receiveNotification = async overrides => {
    items.unshift(buildNotification(overrides));
    act(() =>
      store.dispatch(notificationsApi.util.invalidateTags(['Notification'])),
    );
    await screen.findByText(`Loaded ${items.length}`);
  };
  const getMessages = () =>
    adapters.notifier.displayMessage.mock.calls.map(([message]) => message);
  return {notifier: adapters.notifier, getMessages, receiveNotification};
};

test('displays each new notification once', async () => {
  const {getMessages, receiveNotification} = await renderServices();

  await receiveNotification({id: 'first'});
  await receiveNotification({
    id: 'second',
    kind: 'mentioned',
    excerpt: 'See the quote',
  });

  expect(getMessages()).toMatchObject([
    {id: 'first', title: 'Zhou Wen assigned you a task', body: 'Order chairs'},
    {
      id: 'second',
      title: 'Zhou Wen mentioned you',
      body: 'Order chairs · See the quote',
    },
  ]);
});

test.each([{shouldAlert: false}, {readAt: '2027-01-08T02:00:00Z'}])(
  'does not display a notification with %j',
  async overrides => {
    const {getMessages, receiveNotification} = await renderServices();

    await receiveNotification(overrides);

    expect(getMessages()).toEqual([]);
  },
);

test('a press opens the record', async () => {
  const {getMessages, notifier, receiveNotification} = await renderServices();
  await receiveNotification({targetId: 'task-7'});

  act(() => notifier.emitPress(getMessages()[0]));

  expect(await screen.findByText('task-7')).toBeOnTheScreen();
});

test('a press on a message without a record opens the inbox', async () => {
  const {notifier} = await renderServices();

  act(() => notifier.emitPress({id: 'scripted', data: {}}));

  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});
