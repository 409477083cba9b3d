export const MAX_RECONNECT_DELAY_MS = 30000;
// More than twice the server's heartbeat interval.
export const IDLE_TIMEOUT_MS = 60000;
const FIRST_RECONNECT_DELAY_MS = 1000;
const SESSION_CLOSE_CODES = [4401, 4403];

/** The jitter spreads the reconnections that follow a server restart. */
const getReconnectDelay = failureCount =>
  Math.min(
    FIRST_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  ) *
  (0.5 + Math.random() / 2);

/**
 * Keeps a WebSocket to `/events` open until `closeStream` is called.
 *
 * @param {object} options
 * @param {() => void} options.onReady Called on every connection.
 * @param {(tags: string[]) => void} options.onStaleTags
 * @param {() => void} options.onSessionRejected
 */
export const openEventStream = ({
  serverUrl,
  token,
  onReady,
  onStaleTags,
  onSessionRejected,
}) => {
  let socket = null;
  let isReady = false;
  let failureCount = 0;
  // The idle timeout while a socket exists, otherwise the reconnection delay.
  let timer;

  const closeStream = () => {
    clearTimeout(timer);
    isReady = false;
    if (socket) {
      Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
      socket.close();
      socket = null;
    }
  };

  const scheduleReconnection = () => {
    closeStream();
    timer = setTimeout(connectSocket, getReconnectDelay(failureCount));
    failureCount += 1;
  };

  const restartIdleTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnection, IDLE_TIMEOUT_MS);
  };

  const handleMessage = ({data}) => {
    restartIdleTimer();
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      isReady = true;
      failureCount = 0;
      onReady();
    } else if (message.type === 'stale') {
      onStaleTags(message.tags);
    }
  };

  const handleClose = ({code}) => {
    scheduleReconnection();
    if (SESSION_CLOSE_CODES.includes(code)) {
      onSessionRejected();
    }
  };

  const connectSocket = () => {
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({token}));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    restartIdleTimer();
  };

  connectSocket();
  return {closeStream, isReady: () => isReady};
};
