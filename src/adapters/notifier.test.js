import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createNotifier} from './notifier';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {HIGH: 4},
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  EventType: {DISMISSED: 0, PRESS: 1},
  cancelAllNotifications: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(async () => ({authorizationStatus: 1})),
}));

const MESSAGE = {
  id: '1',
  title: '新任务',
  body: '提交预算',
  data: {taskId: '7'},
};

const emitEvent = (source, type = EventType.PRESS) =>
  notifee[source].mock.lastCall[0]({type, detail: {notification: MESSAGE}});

let notifier;
let listener;

beforeEach(() => {
  notifier = createNotifier();
  listener = jest.fn();
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('authorization %s resolves with %s', async (statusName, expectedResult) => {
  const settings = {authorizationStatus: AuthorizationStatus[statusName]};
  notifee.requestPermission.mockResolvedValueOnce(settings);
  notifee.getNotificationSettings.mockResolvedValueOnce(settings);

  await expect(notifier.register()).resolves.toBe(expectedResult);
  await expect(notifier.checkPermission()).resolves.toBe(expectedResult);
});

test('displays a pressable notification in the registered channel', async () => {
  await notifier.register({channelName: '工作通知'});

  await notifier.displayMessage(MESSAGE);

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(channel.name).toBe('工作通知');
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...MESSAGE,
    android: {channelId: channel.id, pressAction: {id: 'default'}},
  });
});

test('passes messages to a listener until it unsubscribes', async () => {
  const unsubscribe = notifier.onMessage(listener);

  await notifier.displayMessage(MESSAGE);
  unsubscribe();
  await notifier.displayMessage({...MESSAGE, id: '2'});

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async source => {
    notifier.onPress(listener);

    await emitEvent(source);

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  },
);

test('ignores a dismissal', async () => {
  notifier.onPress(listener);

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('keeps a press until a listener subscribes', async () => {
  await emitEvent('onBackgroundEvent');

  notifier.onPress(listener);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('reports the press of an Android cold start once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValueOnce({notification: MESSAGE});

  notifier.onPress(listener);
  await waitFor(() => expect(listener).toHaveBeenCalledWith(MESSAGE));
  await emitEvent('onBackgroundEvent');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('clearMessages cancels notifications and an undelivered press', async () => {
  await emitEvent('onBackgroundEvent');

  await notifier.clearMessages();
  notifier.onPress(listener);

  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  expect(listener).not.toHaveBeenCalled();
});
