import {createEmitter} from '@utils/createEmitter';
import {getDeviceState, setDeviceState} from './deviceState';

const MAX_DISPLAYED_COUNT = 20;

const SCRIPTED_MESSAGES = [
  {title: 'New task', body: 'Chen Jie assigned you "Review the floor plan"'},
  {title: '待我审批', body: '孙怡提交了「请假申请」'},
  {title: 'Request approved', body: 'Zhou Wen approved "Expense claim"'},
];

const messages = createEmitter();
const presses = createEmitter();
let scriptIndex = 0;

const checkPermission = async () =>
  getDeviceState('notifications') === 'granted';

const getOtherMessages = ({id}) =>
  getDeviceState('displayedMessages').filter(message => message.id !== id);

/** @type {import('@adapters/contract').Notifier} */
export const fakeNotifier = {
  register: checkPermission,
  checkPermission,
  displayMessage: async message => {
    messages.emit(message);
    if (await checkPermission()) {
      setDeviceState(
        'displayedMessages',
        [message, ...getOtherMessages(message)].slice(0, MAX_DISPLAYED_COUNT),
      );
    }
  },
  onMessage: messages.subscribe,
  onPress: listener => {
    const pendingPress = getDeviceState('pendingPress');
    if (pendingPress) {
      setDeviceState('pendingPress', null);
      listener(pendingPress);
    }
    return presses.subscribe(listener);
  },
  clearMessages: async () => setDeviceState('displayedMessages', []),
};

export const emitScriptedMessage = () => {
  const message = SCRIPTED_MESSAGES[scriptIndex % SCRIPTED_MESSAGES.length];
  scriptIndex += 1;
  return fakeNotifier.displayMessage({
    ...message,
    id: crypto.randomUUID(),
    data: {},
  });
};

/** With `isColdStart`, the press is delivered after the next page load. */
export const pressMessage = (message, {isColdStart = false} = {}) => {
  setDeviceState('displayedMessages', getOtherMessages(message));
  if (isColdStart || !presses.hasListeners()) {
    setDeviceState('pendingPress', message);
  } else {
    presses.emit(message);
  }
};
